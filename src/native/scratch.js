import { CachesDirectoryPath, mkdir, moveFile, stat, unlink } from '@dr.pogodin/react-native-fs';

import { toPath, toUri } from './fileUris.js';

/**
 * One folder for every passing copy of a record: picked, half downloaded or being shared. It is
 * emptied at each start, so an abandoned copy does not stay in the phone's cache.
 */
export const createScratch = () => {
  const root = `${CachesDirectoryPath}/scratch`;
  const emptying = unlink(root).catch(() => {});
  let count = 0;

  const newPath = async (name = 'file') => {
    const folder = `${root}/${Date.now()}-${++count}`;
    await emptying;
    await mkdir(folder);
    return `${folder}/${name}`;
  };

  /** Takes over a file that a library left in a place of its own. */
  const adopt = async ({ uri, name }) => {
    const path = await newPath();
    await moveFile(toPath(uri), path);
    return { uri: toUri(path), name, sizeBytes: (await stat(path)).size };
  };

  return { newPath, adopt };
};
