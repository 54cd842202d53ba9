import { fileURLToPath } from 'node:url';

import { runner } from 'node-pg-migrate';

import { connectionOptions } from './connect.js';

const silent = () => {};

/** Brings a database up to date. Servers that start together take turns. */
export const migrate = databaseUrl =>
  runner({
    databaseUrl: connectionOptions(databaseUrl),
    dir: fileURLToPath(new URL('migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    logger: { info: silent, warn: silent, error: silent },
  });
