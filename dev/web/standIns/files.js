import { openTabStore } from './tabStore.js';

const readBlob = async url => {
  const response = await fetch(url);
  if (response.status !== 200) throw new Error(`The file answered ${response.status}.`);
  return response.blob();
};

export const createFiles = connection => {
  const store = openTabStore('files');
  // As on a phone, one file has one uri for as long as the app runs.
  const uris = new Map();

  const find = async path => {
    const blob = await store.get(path);
    if (!blob) return null;
    if (!uris.has(path)) uris.set(path, URL.createObjectURL(blob));
    return uris.get(path);
  };

  const save = async (url, path) => {
    try {
      await store.set(path, await readBlob(url));
    } catch {
      return null;
    }
    uris.delete(path);
    return find(path);
  };

  return {
    find,
    keep: async (sourceUri, path) => {
      const uri = await save(sourceUri, path);
      if (uri) URL.revokeObjectURL(sourceUri);
      return uri;
    },
    download: async (url, path) => ((await connection.check()) ? save(url, path) : null),
    remove: async path => {
      await Promise.all([store.remove(path), store.removeStartingWith(`${path}/`)]);
    },
    readStart: (uri, count) =>
      readBlob(uri)
        .then(async blob => new Uint8Array(await blob.slice(0, count).arrayBuffer()))
        .catch(() => new Uint8Array()),
    // A phone's part never fails by itself, so a lost file is sent empty for the server to refuse.
    formPart: async ({ uri, name, type }) =>
      new File([await readBlob(uri).catch(() => '')], name, { type }),
  };
};
