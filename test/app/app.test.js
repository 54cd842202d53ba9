import { render, screen, within } from '@testing-library/react-native';
import { Modal, Platform, Pressable, TextInput, View } from 'react-native';

import { en } from '../../src/localization/en/index.js';
import { ProfileCard } from '../../src/pages/settings/ProfileCard.js';
import { SCREENS } from '../../src/screenNames.js';
import { faultsOnScreen } from './support/faultsOnScreen.js';
import { LARGEST_TEXT, startApp, TABLET } from './support/startApp.js';
import { startDemoServer } from './support/startDemoServer.js';
import { TOURS } from './support/tours.js';

let server;
beforeAll(async () => (server = await startDemoServer()));
afterAll(() => server.stop());
afterEach(() => jest.restoreAllMocks());

const startAs = async login => {
  const app = await startApp(server);
  const user = server.logins[login];
  if (user) await app.signIn(user);
  return { ...app, user };
};

describe('screens', () => {
  test('the tours leave none out', () => {
    const toured = Object.values(TOURS).flatMap(Object.keys);
    expect(new Set(['tabs', ...toured])).toEqual(new Set(Object.keys(SCREENS)));
  });

  test.each(Object.keys(TOURS))('the %s sees each one with its data and no fault', async login => {
    const app = await startAs(login);

    for (const [key, reach] of Object.entries(TOURS[login])) {
      await app.closePages();
      await reach(app, SCREENS[key]);
      expect({ [app.screenName()]: app.faults() }).toEqual({ [SCREENS[key]]: [] });
    }

    // Every tab is still mounted, so these cover them all.
    for (const size of [LARGEST_TEXT, TABLET]) {
      await app.resize(size);
      expect(app.faults()).toEqual([]);
    }
  });

  test('bare text and a control inside another count as faults', () => {
    render(
      <Pressable>
        <View>{0}</View>
        <Pressable aria-label="Remove" />
      </Pressable>
    );
    expect(faultsOnScreen()).toEqual(['text outside <Text>: 0', 'hidden from VoiceOver: Remove']);
  });
});

describe('a sheet with unsaved typing', () => {
  const typeInSheet = async login => {
    const app = await startAs(login);
    await app.open(SCREENS.settings);
    await app.press(within(screen.UNSAFE_getByType(ProfileCard)).getByRole('button'));
    await app.type(screen.getByDisplayValue(/Nadkar/), 'Mira');
    return app;
  };
  const typing = () => screen.queryByDisplayValue('Mira', { includeHiddenElements: true });

  test("asks on Android's back button, which then closes only the question", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const app = await typeInSheet('patient');
    const pressBack = () => app.fire(screen.UNSAFE_getAllByType(Modal).at(-1), 'requestClose');

    await pressBack();
    expect(screen.getByText(en.common.discard.title)).toBeOnTheScreen();
    await pressBack();
    expect(screen.queryByText(en.common.discard.title)).toBeNull();
    expect(typing()).toBeOnTheScreen();
    expect(app.faults()).toEqual([]);
  });

  test('never hands an input its old text on iOS, which would move the cursor', async () => {
    const app = await typeInSheet('caller');
    const given = new Set();
    jest.spyOn(TextInput.prototype, 'render').mockImplementation(function noteValue() {
      given.add(this.props.value);
      return null;
    });

    await app.type(typing(), 'Miraa');
    expect([...given]).toEqual(['Miraa']);
  });

  test('closes with its question on iOS, where neither is a Modal', async () => {
    const app = await typeInSheet('caller');
    await app.fire(typing(), 'accessibilityEscape');
    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);

    await app.press(screen.getByText(en.common.discard.confirm));
    expect(typing()).toBeNull();
    expect(screen.queryByText(en.common.discard.title)).toBeNull();
    expect(app.faults()).toEqual([]);
  });
});

describe('crash reports', () => {
  test('carry the id of whoever is signed in, also after a restart, until they sign out', async () => {
    const { services, get } = await startAs('lab');
    const { id } = await get('/me');
    const { setUserId } = services.crashReports;
    expect(setUserId.mock.calls).toEqual([[id]]);

    await screen.unmountAsync();
    const app = await startApp(server, services);
    await app.open(SCREENS.settings);
    await app.press(screen.getByText(en.settings.signOut.here.title));
    await app.press(screen.getAllByText(en.settings.signOut.here.title).at(-1));
    expect(setUserId.mock.calls).toEqual([[id], [id], [null]]);
    expect({ [app.screenName()]: app.faults() }).toEqual({ [SCREENS.signIn]: [] });
  });

  test('hear of a screen that throws, and the user gets back in still signed in', async () => {
    const app = await startAs('caller');
    const crash = new Error('The video view is missing.');
    app.services.views.Video = () => {
      throw crash;
    };

    await app.open(SCREENS.room, { appointmentId: app.user.call.id });
    expect(app.services.crashReports.recordError.mock.calls).toEqual([[crash]]);
    expect(app.services.calls.releaseMedia).toHaveBeenCalled();

    await app.press(screen.getByText(en.common.crash.restart));
    expect(app.screenName()).toBe(SCREENS.home);
  });
});
