import { DefaultTheme, NavigationContainer, useIsFocused } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { StatusBar } from 'react-native';
import { Portal } from 'react-native-paper';

import { useMeQuery } from '../api/account';
import { colors } from '../globalStyles';
import { useUser } from '../hooks/useUser';
import { SCREENS } from '../screenNames';
import { PlacementContext } from '../widgets/frameContexts';
import { ConnectionProvider } from './ConnectionProvider';
import { flowsFor } from './flowsFor';
import { RoleTabs } from './RoleTabs';

const Stack = createStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.bg },
};
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
const FIRST_SCREENS = [SCREENS.tabs, SCREENS.signIn];

const StackScene = ({ navigation, route, children }) => {
  const onBack = FIRST_SCREENS.includes(route.name) ? undefined : navigation.goBack;
  const isCovered = !useIsFocused();

  return <PlacementContext value={{ onBack, isCovered }}>{children}</PlacementContext>;
};

/** The signed-in role's screens. Each person gets a new stack, so nothing of the last one's stays. */
export const RootNavigator = () => {
  const user = useUser();
  useMeQuery(undefined, { skip: !user, selectFromResult: () => ({}) });
  const screens = flowsFor(user).flatMap(flow => Object.entries(flow.screens ?? {}));

  return (
    <ConnectionProvider>
      <StatusBar barStyle="dark-content" />
      <NavigationContainer key={user?.id} theme={THEME} documentTitle={{ enabled: false }}>
        <Portal.Host>
          <Stack.Navigator
            screenOptions={SCREEN_OPTIONS}
            screenLayout={scene => <StackScene {...scene} />}
          >
            {user && <Stack.Screen name={SCREENS.tabs} component={RoleTabs} />}
            {screens.map(([name, component]) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
          </Stack.Navigator>
        </Portal.Host>
      </NavigationContainer>
    </ConnectionProvider>
  );
};
