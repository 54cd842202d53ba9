import { setGenericPassword } from 'react-native-keychain';

import { createSecureStore } from '../../../src/native/secureStore.js';
import { createStorage } from '../standIns/stores.js';

jest.mock('react-native-keychain', () => {
  const items = new Map();
  return {
    ACCESSIBLE: {},
    getAllGenericPasswordServices: async () => Array.from(items.keys()),
    getGenericPassword: async ({ service }) => items.get(service) ?? false,
    setGenericPassword: jest.fn(async (_user, password, { service }) =>
      items.set(service, { password })
    ),
    resetGenericPassword: async ({ service }) => items.delete(service),
  };
});

test('a secret survives a restart, but not a reinstall', async () => {
  const storage = createStorage();
  await createSecureStore(storage).set('token', 'secret');

  expect(await createSecureStore(storage).get('token')).toBe('secret');
  expect(await createSecureStore(createStorage()).get('token')).toBeNull();
});

test('a secret that the keychain did not save is an error', async () => {
  setGenericPassword.mockResolvedValueOnce(false);
  const saving = createSecureStore(createStorage()).set('token', 'secret');
  await expect(saving).rejects.toThrow('The keychain did not save token.');
});
