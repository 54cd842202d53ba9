const KEY = 'kushal.controls';
const DEFAULTS = { offline: false, location: 'browser' };

const read = () => ({ ...DEFAULTS, ...JSON.parse(sessionStorage.getItem(KEY)) });

/** The preview panel's switches: `{offline, location: {lat, lon} | 'denied' | 'browser'}`. */
export const createControls = () => {
  const listeners = new Set();
  let state = read();

  const refresh = () => {
    state = read();
    listeners.forEach(listener => listener(state));
  };
  // A frame of this tab hears the panel's changes this way.
  window.addEventListener('storage', ({ key }) => key === KEY && refresh());

  return {
    get: () => state,
    set: patch => {
      sessionStorage.setItem(KEY, JSON.stringify({ ...state, ...patch }));
      refresh();
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
};
