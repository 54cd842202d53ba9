const LARGEST_READABLE_BYTES = 2 * 1024 * 1024;

export const createSecureStore = (values = new Map()) => ({
  values,
  get: jest.fn(async key => values.get(key) ?? null),
  set: jest.fn(async (key, value) => void values.set(key, value)),
  remove: jest.fn(async key => void values.delete(key)),
});

/** Like Android's, it takes a value over 2 MB and then cannot read it back. */
export const createStorage = (values = new Map()) => ({
  values,
  getItem: jest.fn(async key => {
    const value = values.get(key) ?? null;
    if (Buffer.byteLength(value ?? '') > LARGEST_READABLE_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }),
  setItem: jest.fn(async (key, value) => void values.set(key, value)),
  removeItem: jest.fn(async key => void values.delete(key)),
});
