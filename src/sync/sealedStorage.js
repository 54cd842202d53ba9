import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import {
  bytesToHex,
  bytesToUtf8,
  hexToBytes,
  managedNonce,
  utf8ToBytes,
} from '@noble/ciphers/utils.js';

import { randomKey } from '../utilities/randomKey';
import { partedStorage } from './partedStorage';

const KEY_NAME = 'cacheKey';

const keyFrom = async secureStore => {
  const kept = await secureStore.get(KEY_NAME);
  const key = kept ?? randomKey(32);
  if (!kept) await secureStore.set(KEY_NAME, key);
  return hexToBytes(key);
};

/**
 * redux-persist's storage, encrypted under a key in the keychain. The named values are read up
 * front, so that a storage fault fails the start and is never saved over as an empty cache.
 */
export const openSealedStorage = async ({ secureStore, storage }, names) => {
  const cipher = managedNonce(xchacha20poly1305)(await keyFrom(secureStore));
  const { read, write } = partedStorage(storage);

  const seal = text => bytesToHex(cipher.encrypt(utf8ToBytes(text)));
  const unseal = hex => {
    try {
      return bytesToUtf8(cipher.decrypt(hexToBytes(hex)));
    } catch {
      // Nothing stored, or sealed under a key that the keychain no longer has.
      return null;
    }
  };

  const unread = new Map(await Promise.all(names.map(async name => [name, await read(name)])));
  let lastWrite = Promise.resolve();

  return {
    getItem: async name => {
      const hex = unread.get(name);
      unread.delete(name);
      return unseal(hex);
    },
    setItem: (name, text) => {
      const writeNow = () => write(name, seal(text));
      lastWrite = lastWrite.then(writeNow, writeNow);
      return lastWrite;
    },
  };
};
