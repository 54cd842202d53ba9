import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { languageFor } from '../rules/accounts';
import { buildStore } from './buildStore';
import { createI18n } from './localization/createI18n';
import { RootNavigator } from './navigation/RootNavigator';
import { checkServices } from './services/interfaces';
import { ServicesContext } from './services/ServicesContext';
import { CrashBoundary } from './widgets/CrashBoundary';
import { DatePickerContext } from './widgets/DateField';
import { Splash } from './widgets/Splash';
import { Theme } from './widgets/Theme';
import { ToastHost } from './widgets/Toast';

/**
 * The app, once its store has been built. Suspense would hold the splash for 300 ms, and then draw
 * in slices, between which a 401 can take the user away.
 */
const Started = ({ building }) => {
  const [{ store, error }, setOutcome] = useState({});

  useEffect(() => {
    building.then(
      built => setOutcome({ store: built }),
      fault => setOutcome({ error: fault })
    );
  }, [building]);

  if (error) throw error;
  if (!store) return <Splash />;

  return (
    <Provider store={store}>
      <ToastHost>
        <RootNavigator />
      </ToastHost>
    </Provider>
  );
};

/** The root component, around the services that an entry point hands in. */
export const createApp = services => {
  checkServices(services);
  const report = error => services.crashReports.recordError(error);
  const i18n = createI18n({ language: languageFor(services.device.language()), onMissing: report });
  const firstBuild = buildStore(services, i18n);

  return function Kushal({ windowMetrics = initialWindowMetrics }) {
    const [building, setBuilding] = useState(firstBuild);
    const restart = () => setBuilding(building.catch(() => buildStore(services, i18n)));

    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={windowMetrics}>
          <I18nextProvider i18n={i18n}>
            <ServicesContext value={services}>
              <DatePickerContext value={services.views.DatePicker}>
                <Theme>
                  <CrashBoundary onError={report} onRestart={restart}>
                    <Started building={building} />
                  </CrashBoundary>
                </Theme>
              </DatePickerContext>
            </ServicesContext>
          </I18nextProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
};
