/** Online until a test calls `setOnline(false)`. */
export const createConnection = () => {
  const listeners = new Set();
  let isOnline = true;

  return {
    setOnline: value => {
      isOnline = value;
      listeners.forEach(listener => listener(isOnline));
    },
    subscribe: jest.fn(listener => {
      listeners.add(listener);
      listener(isOnline);
      return () => void listeners.delete(listener);
    }),
    check: jest.fn(async () => isOnline),
  };
};
