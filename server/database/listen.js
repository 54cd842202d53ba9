import pg from 'pg';

import { connectionOptions } from './connect.js';

const RETRY_MS = 500;

/**
 * Hears a channel on a connection of its own, which is made again whenever it is lost. Whatever was
 * sent in between is missed, so `onListening` is called each time. Gives the way to stop.
 */
export const listen = (databaseUrl, channel, { onPayload, onListening }) => {
  let isStopped = false;
  let client;
  let starting;
  let retry;

  const start = async () => {
    await client.connect();
    await client.query(`listen ${pg.escapeIdentifier(channel)}`);
    onListening();
  };

  const connect = () => {
    const own = new pg.Client({ ...connectionOptions(databaseUrl), keepAlive: true });
    const end = () => own.end();
    own.on('notification', ({ payload }) => onPayload(payload));
    own.on('error', end);
    own.once('end', () => {
      if (!isStopped) retry = setTimeout(connect, RETRY_MS);
    });
    client = own;
    starting = start().catch(end);
  };
  connect();

  return async () => {
    isStopped = true;
    clearTimeout(retry);
    await starting;
    await client.end();
  };
};
