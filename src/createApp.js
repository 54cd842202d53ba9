import { Suspense, use, useState } from 'react';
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

const Started = ({ store }) => (
  <Provider store={use(store)}>
    <ToastHost>
      <RootNavigator />
    </ToastHost>
  </Provider>
);

/** The root component, around the services that an entry point hands in. */
export const createApp = services => {
  checkServices(services);
  const report = error => services.crashReports.recordError(error);
  const i18n = createI18n({ language: languageFor(services.device.language()), onMissing: report });
  const firstStore = buildStore(services, i18n);

  return function Kushal({ windowMetrics = initialWindowMetrics }) {
    const [store, setStore] = useState(firstStore);
    const restart = () => setStore(store.catch(() => buildStore(services, i18n)));

    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={windowMetrics}>
          <I18nextProvider i18n={i18n}>
            <ServicesContext value={services}>
              <DatePickerContext value={services.views.DatePicker}>
                <Theme>
                  <CrashBoundary onError={report} onRestart={restart}>
                    <Suspense fallback={<Splash />}>
                      <Started store={store} />
                    </Suspense>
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
