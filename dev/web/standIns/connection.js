/** Online unless the browser or the preview panel says otherwise. */
export const createConnection = controls => {
  const isOnline = () => navigator.onLine && !controls.get().offline;

  const subscribe = listener => {
    const report = () => listener(isOnline());
    const unsubscribe = controls.subscribe(report);
    const firstReport = setTimeout(report);
    window.addEventListener('online', report);
    window.addEventListener('offline', report);

    return () => {
      unsubscribe();
      clearTimeout(firstReport);
      window.removeEventListener('online', report);
      window.removeEventListener('offline', report);
    };
  };

  return { subscribe, check: async () => isOnline() };
};
