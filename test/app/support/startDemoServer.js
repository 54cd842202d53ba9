import { fork } from 'node:child_process';
import { once } from 'node:events';

/** The real server on the demo data, in a process of its own because Jest cannot load its modules. */
export const startDemoServer = async () => {
  const child = fork(require.resolve('../../support/serveDemo.js'), { execArgv: [] });
  const exit = once(child, 'exit');
  const nextMessage = () =>
    Promise.race([
      once(child, 'message').then(([message]) => message),
      exit.then(() => Promise.reject(new Error('The demo server has stopped.'))),
    ]);

  return {
    ...(await nextMessage()),
    codeSentTo: phone => {
      child.send(phone);
      return nextMessage();
    },
    stop: () => {
      child.disconnect();
      return exit;
    },
  };
};
