const uriOf = path => `file:///private/${path}`;

/** `contents` maps a uri, or an address that can be downloaded, to its bytes. */
export const createFiles = (contents = new Map()) => {
  const copy = (source, path) => {
    if (!contents.has(source)) return null;
    contents.set(uriOf(path), contents.get(source));
    return uriOf(path);
  };

  return {
    contents,
    /** A file as a picker would describe it. */
    addPicked: (name, bytes) => {
      const uri = `file:///picked/${name}`;
      contents.set(uri, Uint8Array.from(Buffer.from(bytes)));
      return { uri, name, sizeBytes: contents.get(uri).length };
    },
    keep: jest.fn(async (sourceUri, path) => {
      const uri = copy(sourceUri, path);
      contents.delete(sourceUri);
      return uri;
    }),
    download: jest.fn(async (url, path) => copy(url, path)),
    find: jest.fn(async path => (contents.has(uriOf(path)) ? uriOf(path) : null)),
    remove: jest.fn(async path => {
      for (const uri of contents.keys()) {
        if (`${uri}/`.startsWith(`${uriOf(path)}/`)) contents.delete(uri);
      }
    }),
    readStart: jest.fn(
      async (uri, count) => contents.get(uri)?.slice(0, count) ?? new Uint8Array()
    ),
    formPart: jest.fn(async part => part),
  };
};
