// Android cannot read back a value over 2 MB.
const PART_LENGTH = 500_000;
const NOTHING = { side: 0, count: 0 };

/**
 * Stores text of any length in parts. New parts are written beside the old, and one last write
 * switches over, so an app killed halfway still has the whole of one or the other.
 */
export const partedStorage = storage => {
  const headOf = async name => JSON.parse(await storage.getItem(name)) ?? NOTHING;
  const keysOf = (name, { side, count }) =>
    Array.from({ length: count }, (_, i) => `${name}/${side}/${i}`);

  return {
    read: async name => {
      const keys = keysOf(name, await headOf(name));
      return (await Promise.all(keys.map(key => storage.getItem(key)))).join('');
    },
    write: async (name, text) => {
      const old = await headOf(name);
      const head = { side: 1 - old.side, count: Math.ceil(text.length / PART_LENGTH) };
      const part = i => text.slice(i * PART_LENGTH, (i + 1) * PART_LENGTH);

      await Promise.all(keysOf(name, head).map((key, i) => storage.setItem(key, part(i))));
      await storage.setItem(name, JSON.stringify(head));
      await Promise.all(keysOf(name, old).map(key => storage.removeItem(key)));
    },
  };
};
