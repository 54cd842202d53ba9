import { getApps } from '@react-native-firebase/app';
import { recordError, setUserId } from '@react-native-firebase/crashlytics';

import { createCrashReports } from '../../../src/native/crashReports.js';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn(() => [{}]) }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => ({ isCrashlyticsCollectionEnabled: true }),
  recordError: jest.fn(),
  setUserId: jest.fn(() => Promise.reject(new Error('Unreachable'))),
}));

const everythingIn = error => JSON.stringify(error, Object.getOwnPropertyNames(error));
const crashlyticsHandler = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  global.ErrorUtils = { getGlobalHandler: () => crashlyticsHandler, setGlobalHandler: jest.fn() };
});

test.each([
  ['its message', new TypeError('No stock of Telmisartan')],
  ['a message that looks like a frame', new Error('Bad\n    at Telmisartan (a.js:1:2)')],
  ['its name', Object.assign(new Error(), { name: 'Telmisartan' })],
  ['a request', Object.assign(new Error(), { url: '/medicines?q=Telmisartan' })],
  ['a thrown string', 'Telmisartan'],
])('a medicine named in %s does not leave, whether recorded or uncaught', (_where, error) => {
  createCrashReports().recordError(error);
  global.ErrorUtils.setGlobalHandler.mock.lastCall[0](error, true);

  expect(everythingIn(recordError.mock.lastCall[1])).not.toContain('Telmisartan');
  expect(everythingIn(crashlyticsHandler.mock.lastCall[0])).not.toContain('Telmisartan');
});

test('a report keeps the kind of error and where it happened', () => {
  createCrashReports().recordError(new RangeError('Too far'));
  expect(recordError.mock.lastCall[1].stack).toMatch(/^RangeError\n +at .*crashReports\.test\.js/);
});

test('signing out clears the user id with the empty string that Crashlytics needs', () => {
  createCrashReports().setUserId(null);
  expect(setUserId).toHaveBeenCalledWith(expect.anything(), '');
});

test.each([
  ['has no project', () => []],
  [
    'is not linked',
    () => {
      throw new Error('Native module not found');
    },
  ],
])('reports are dropped silently when Firebase %s', (_state, apps) => {
  getApps.mockImplementationOnce(apps);
  const reports = createCrashReports();
  reports.recordError(new Error());
  reports.setUserId('1');

  expect(recordError).not.toHaveBeenCalled();
  expect(setUserId).not.toHaveBeenCalled();
});
