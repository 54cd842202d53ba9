import { Platform } from 'react-native';

import { createNativeServices } from '../../../src/native/createNativeServices.js';
import { checkServices } from '../../../src/services/interfaces.js';
import { createTestServices } from '../standIns/index.js';

jest.mock('@dr.pogodin/react-native-fs', () => ({ unlink: async () => {} }));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => require('../standIns/stores.js').createStorage(),
}));
jest.mock('@react-native-community/netinfo', () => ({ configure: () => {} }));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@react-native-firebase/app', () => ({ getApps: () => [] }));
jest.mock('expo-location', () => ({}));
jest.mock('react-native-keychain', () => ({ getAllGenericPasswordServices: async () => [] }));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-pdf', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-webrtc', () => ({}));

test("the phone's adapters and the test stand-ins fill every interface", () => {
  expect(() => checkServices(createNativeServices({ apiUrl: '' }))).not.toThrow();
  expect(() => checkServices(createTestServices())).not.toThrow();
});

test('Android has a map only with a maps key', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  expect(createNativeServices({ hasMapsKey: false }).views.Map).toBeNull();
  expect(createNativeServices({ hasMapsKey: true }).views.Map).not.toBeNull();
});

test('one message names all that an entry left out, but not push or the map', () => {
  const services = createTestServices({
    apiUrl: null,
    push: undefined,
    sharing: undefined,
    files: { find: undefined },
    views: { Map: null, Pdf: null },
  });
  expect(() => checkServices(services)).toThrow(
    'The entry point must hand in: apiUrl, files.find, sharing, views.Pdf.'
  );
});
