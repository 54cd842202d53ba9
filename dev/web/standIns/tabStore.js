import { openDB } from 'idb';

const TAB_KEY = 'kushal.tab';
const STORE = 'values';

const tabId = () => {
  const id = sessionStorage.getItem(TAB_KEY) ?? crypto.getRandomValues(new Uint32Array(2)).join('');
  sessionStorage.setItem(TAB_KEY, id);
  return id;
};

/** Survives a reload but belongs to one tab, so two tabs are two phones. */
export const openTabStore = name => {
  const opening = openDB(`kushal.${name}`, 1, { upgrade: db => db.createObjectStore(STORE) });
  const tab = tabId();
  const own = key => `${tab}/${key}`;

  return {
    get: async key => (await (await opening).get(STORE, own(key))) ?? null,
    set: async (key, value) => void (await (await opening).put(STORE, value, own(key))),
    remove: async key => (await opening).delete(STORE, own(key)),
    removeStartingWith: async prefix =>
      (await opening).delete(STORE, IDBKeyRange.bound(own(prefix), own(`${prefix}\uffff`))),
  };
};
