import { on, once } from 'node:events';

import WebSocket from 'ws';

/** Opens a listening server's signalling socket as the app does. `closed` gives its close code. */
export const dialRoom = async (server, { callRoom, joinToken }) => {
  const socket = new WebSocket(`ws://127.0.0.1:${server.server.address().port}/calls/${callRoom}`);
  const messages = on(socket, 'message', { close: ['close'] });
  const line = {
    socket,
    closed: once(socket, 'close').then(([code]) => code),
    /** Every signal that has come. */
    signals: [],
    say: (signal, to = line.peerId) => socket.send(JSON.stringify({ to, signal })),
    until: async check => {
      while (!check(line)) {
        if ((await messages.next()).done) throw new Error(`Closed with ${await line.closed}.`);
      }
      return line;
    },
  };
  socket.on('message', data => {
    const { peerId, signals } = JSON.parse(data);
    line.peerId = peerId;
    line.signals.push(...signals.map(({ signal }) => signal));
  });

  await once(socket, 'open');
  socket.send(JSON.stringify({ joinToken }));
  return line;
};

/** Takes a user into their teleconsult's room, and waits until they have a seat. */
export const joinRoom = async (server, user, { id }) => {
  const line = await dialRoom(server, await user.post(`/appointments/${id}/call`));
  return line.until(({ peerId }) => peerId !== undefined);
};
