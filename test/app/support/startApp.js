import 'react-native-gesture-handler/jestSetup';

import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { format } from 'node:util';

import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Dimensions } from 'react-native';

import { createApp } from '../../../src/createApp.js';
import { SCREENS } from '../../../src/screenNames.js';
import { TOKEN_NAME } from '../../../src/sync/sessionSync.js';
import { createTestServices } from '../standIns/index.js';
import { download, network } from '../standIns/network.js';
import { faultsOnScreen } from './faultsOnScreen.js';

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const LARGEST_TEXT = { ...PHONE, fontScale: 3.5 };
export const TABLET = { ...PHONE, width: 1280, height: 800 };

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, ...PHONE },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};
// React takes a few turns of the event loop to draw an answer and run its effects.
const QUIET_TURNS = 5;
const TURN_MS = 20;

// React takes a stack for each element, and at Jest's depth that is a fifth of the run.
Error.stackTraceLimit = 4;

const isPage = ({ props: { route, navigation } }) =>
  navigation && route && route.name !== SCREENS.tabs;

/** The `navigation` and `route` of the page in front. */
const page = () =>
  screen.UNSAFE_root.findAll(isPage, { deep: false })
    .map(({ props }) => props)
    .find(({ navigation }) => navigation.isFocused());

const resize = size => Dimensions.set({ window: size, screen: size });

const servicesFor = ({ apiUrl }) => createTestServices({ apiUrl, files: { download } });

/**
 * The whole app, talking to `server`. Each step waits until the app is at rest. `faults()` takes
 * all that has gone wrong since it was last asked.
 */
export const startApp = async (server, services = servicesFor(server)) => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const logs = ['warn', 'error'].map(level => jest.spyOn(console, level).mockImplementation());
  let quietTurns = 0;

  const step = async work => {
    await work();
    for (quietTurns = 0; quietTurns < QUIET_TURNS; quietTurns += 1) {
      jest.advanceTimersByTime(TURN_MS);
      await nextTurn();
      while (network.pending > 0) {
        quietTurns = 0;
        await sleep(5);
      }
    }
  };

  const app = {
    services,
    screenName: () => page().route.name,
    fire: (...event) => step(() => fireEventAsync(...event)),
    press: element => app.fire(element, 'press'),
    type: (field, text) => app.fire(field, 'changeText', text),
    resize: size => step(() => resize(size)),
    open: (name, params) => step(() => page().navigation.navigate(name, params)),
    closePages: async () => {
      const { getState, popToTop } = page().navigation;
      if (getState().type === 'stack' && getState().index > 0) await step(popToTop);
    },

    askForCode: async phone => {
      const field = screen.UNSAFE_getByProps({ autoComplete: 'tel' }).findByType('TextInput');
      await app.type(field, phone);
      await app.fire(field, 'submitEditing');
    },
    signIn: async ({ phone }) => {
      await app.askForCode(phone);
      const cells = screen.UNSAFE_getByProps({ autoComplete: 'one-time-code' });
      await app.type(cells, await server.codeSentTo(phone));
    },
    /** Asks the server directly, as whoever is signed in. */
    get: async path => {
      const authorization = `Bearer ${await services.secureStore.get(TOKEN_NAME)}`;
      return (await fetch(server.apiUrl + path, { headers: { authorization } })).json();
    },

    faults: () => [
      ...[...logs, services.crashReports.recordError]
        .flatMap(({ mock }) => mock.calls.splice(0))
        .map(call => format(...call)),
      ...network.refused.splice(0),
      ...faultsOnScreen(),
    ],
  };

  // The server answers when it will, not inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  resize(PHONE);
  const App = createApp(services);
  await step(() =>
    renderAsync(
      <Profiler id="app" onRender={() => (quietTurns = 0)}>
        <App windowMetrics={WINDOW_METRICS} />
      </Profiler>
    )
  );
  return app;
};
