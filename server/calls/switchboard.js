import websocket from '@fastify/websocket';

import { HEARTBEAT, SIGNAL_LIMITS } from '../../rules/signalling.js';
import { SECOND } from '../../rules/time.js';
import { listen } from '../database/listen.js';
import { ROOM_CHANNEL } from '../queries/calls.js';
import { attendSocket } from './attendSocket.js';
import { CLOSE } from './closeCodes.js';

/**
 * Gives a Fastify scope `attendCall(socket, callRoom)`. Rooms live in PostgreSQL, so the two sides
 * may reach different processes: each process only wakes its own sockets when their room has news.
 */
export const addSwitchboard = async (scope, context) => {
  const lines = new Set();
  let stopListening;

  scope.decorate('attendCall', (socket, callRoom) => {
    stopListening ??= listen(context.settings.databaseUrl, ROOM_CHANNEL, {
      onPayload: appointmentId => lines.forEach(line => line.isIn(appointmentId) && line.wake()),
      onListening: () => lines.forEach(line => line.wake()),
    });
    const line = attendSocket(context, socket, callRoom);
    lines.add(line);
    line.finished.then(() => lines.delete(line));
  });

  // Node stops timing a socket that asks to upgrade. Unless `ws` takes it, it would stay for ever.
  scope.server.on('upgrade', (request, socket) => socket.setTimeout(HEARTBEAT, socket.destroy));

  await scope.register(websocket, {
    options: { maxPayload: SIGNAL_LIMITS.bytes, closeTimeout: SECOND },
    // `ws` has already answered an oversized or broken frame with its close code.
    errorHandler: ({ code }, socket, { log }) => log.warn({ code }, 'Signalling socket broke'),
    preClose: async () => {
      lines.forEach(({ socket }) => socket.close(CLOSE.restarting));
      await Promise.all([...lines].map(({ finished }) => finished));
      await stopListening?.();
    },
  });
};
