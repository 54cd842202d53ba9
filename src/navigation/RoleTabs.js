import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { useUser } from '../hooks/useUser';
import { PlacementContext } from '../widgets/frameContexts';
import { useIsTablet } from '../widgets/useIsTablet';
import { flowsFor } from './flowsFor';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

const TabScene = ({ userName, children }) => {
  const isAboveTabBar = !useIsTablet();
  const isCovered = !useIsFocused();
  // A phone detaches a tab that is out of sight. Hidden, it would lose its scroll position on iOS.
  const isHidden = isCovered && Platform.OS === 'web';
  return (
    <View style={{ flex: 1, display: isHidden ? 'none' : 'flex' }}>
      <PlacementContext value={{ isAboveTabBar, isCovered, userName }}>{children}</PlacementContext>
    </View>
  );
};

export const RoleTabs = () => {
  const { t } = useTranslation();
  const user = useUser();
  const isTablet = useIsTablet();
  const tabs = flowsFor(user)
    .flatMap(flow => flow.tabs ?? [])
    .filter(({ isFor }) => isFor?.(user) ?? true)
    .map(tab => ({ ...tab, label: t(tab.labelKey) }));

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, tabBarPosition: isTablet ? 'left' : 'bottom' }}
      screenLayout={({ children }) => <TabScene userName={user.name}>{children}</TabScene>}
      tabBar={({ state, navigation }) => (
        <TabBar
          tabs={tabs}
          current={state.routeNames[state.index]}
          isRail={isTablet}
          onPress={navigation.navigate}
        />
      )}
    >
      {tabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
};
