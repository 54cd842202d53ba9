import { Problem } from '../../rules/Problem.js';
import { createFolderStore } from './folderStore.js';
import { createS3Store } from './s3Store.js';

const unlessDown = promise =>
  promise.catch(cause => {
    throw new Problem('files_unavailable', undefined, { cause });
  });

/**
 * Where sealed files are kept. `put` takes `{ content, length }`, and content goes in and comes out
 * as an async iterable of bytes. Removing a file that is absent is no fault.
 */
export const createFileStore = settings => {
  const store = settings.s3Url ? createS3Store(settings) : createFolderStore(settings);
  return {
    put: (name, file) => unlessDown(store.put(name, file)),
    get: name => unlessDown(store.get(name)),
    remove: name => unlessDown(store.remove(name)),
  };
};
