import * as library from 'expo-location';

import { location } from '../../../src/native/location.js';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: async () => ({ granted: false }),
  requestForegroundPermissionsAsync: async () => ({ granted: true }),
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 12.9, longitude: 77.6 } })),
}));
jest.useFakeTimers();

test('the permission prompt shows only when asked for', async () => {
  expect(await location.current({ ask: false })).toEqual({ status: 'denied' });
  expect(await location.current({ ask: true })).toEqual({ status: 'found', lat: 12.9, lon: 77.6 });
});

test('a fix that never comes is given up on', async () => {
  library.getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => {}));
  const finding = location.current({ ask: true });
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await finding).toEqual({ status: 'unavailable' });
});
