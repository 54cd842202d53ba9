import { runJobs } from './runJobs.js';
import { blameSetting } from './settings.js';

/** Listens and runs the jobs. The function that it gives lets work under way end, then closes. */
export const serve = async server => {
  const { settings, database } = server.context;
  await server
    .listen({ host: settings.host, port: settings.port })
    .catch(blameSetting('HOST and PORT'));
  const stopJobs = await runJobs(server.context);

  return async () => {
    await Promise.all([server.close(), stopJobs()]);
    await database.close();
  };
};

/** Stops cleanly on the first signal. A second one ends the process at once. */
export const stopOnSignal = stop => {
  const signals = ['SIGINT', 'SIGTERM'];
  const stopOnce = () => {
    signals.forEach(signal => process.off(signal, stopOnce));
    return stop();
  };
  signals.forEach(signal => process.on(signal, stopOnce));
};
