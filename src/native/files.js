import {
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  read,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';

import { toPath, toUri } from './fileUris.js';

const fileAt = path => `${DocumentDirectoryPath}/private/${path}`;

const discard = fullPath => unlink(fullPath).catch(() => {});

const moveIn = async (source, path) => {
  const file = fileAt(path);
  if (source === file) return toUri(file);
  if (!(await exists(source))) return null;

  await mkdir(file.slice(0, file.lastIndexOf('/')), { NSURLIsExcludedFromBackupKey: true });
  await discard(file);
  await moveFile(source, file);
  return toUri(file);
};

/** On iOS a broken download that could be resumed never settles: it only calls `resumable`. */
const fetchTo = (toFile, fromUrl) =>
  new Promise((resolve, reject) => {
    const { promise } = downloadFile({ fromUrl, toFile, cacheable: false, resumable: reject });
    promise.then(resolve, reject);
  });

const download = async (scratch, url, path) => {
  const partial = await scratch.newPath();
  try {
    const { statusCode } = await fetchTo(partial, url);
    return statusCode === 200 ? await moveIn(partial, path) : null;
  } finally {
    await discard(partial);
  }
};

export const createFiles = scratch => ({
  keep: (sourceUri, path) => moveIn(toPath(sourceUri), path).catch(() => null),
  download: (url, path) => download(scratch, url, path).catch(() => null),
  find: async path => ((await exists(fileAt(path))) ? toUri(fileAt(path)) : null),
  remove: path => discard(fileAt(path)),
  readStart: (uri, count) =>
    read(toPath(uri), count, 0, 'base64').then(toByteArray, () => new Uint8Array()),
  formPart: async ({ uri, name, type }) => ({ uri, name, type }),
});
