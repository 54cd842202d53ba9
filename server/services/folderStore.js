import { createReadStream, mkdirSync } from 'node:fs';
import { access, constants, mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** Opens the file only once it is read, so that a download which never starts holds nothing. */
async function* contentAt(path) {
  yield* createReadStream(path);
}

/** Not recursive, which would make the store anew if its disk had just gone. */
const makeSubfolder = path =>
  mkdir(path).catch(error => {
    if (error.code !== 'EEXIST') throw error;
  });

/** Files in a folder, spread over subfolders by the first two characters of their names. */
export const createFolderStore = ({ filesDir }) => {
  mkdirSync(filesDir, { recursive: true, mode: 0o700 });

  // A folder that has gone, as when its disk is not mounted, is a fault and not an empty store.
  const pathOf = async name => {
    await access(filesDir);
    return join(filesDir, name.slice(0, 2), name);
  };

  return {
    put: async (name, { content }) => {
      const path = await pathOf(name);
      await makeSubfolder(dirname(path));
      await writeFile(path, content, { mode: 0o600, flush: true });
    },
    get: async name => {
      const path = await pathOf(name);
      await access(path, constants.R_OK);
      return contentAt(path);
    },
    remove: async name => rm(await pathOf(name), { force: true }),
  };
};
