import pg from 'pg';

import { connectionOptions } from '../../server/database/connect.js';
import { loadEnvironment } from '../../server/settings.js';

export const developmentDatabaseUrl = () =>
  loadEnvironment().DATABASE_URL || 'postgres://localhost:5432/kushal_dev';

export const nameOfDatabase = url => decodeURIComponent(new URL(url).pathname.slice(1));

/** The address of another database on the development server. */
export const siblingDatabaseUrl = name =>
  Object.assign(new URL(developmentDatabaseUrl()), { pathname: `/${name}` }).href;

export class NoPostgresError extends Error {}

/** Runs `work` with a client that can create and drop databases. */
export const withMaintenanceClient = async work => {
  const client = new pg.Client(connectionOptions(siblingDatabaseUrl('postgres')));
  await client.connect().catch(({ message, code }) => {
    throw new NoPostgresError(
      `PostgreSQL did not answer at ${client.host}:${client.port} (${message || code}), so start it, or set ` +
        'DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/kushal_dev in the environment or in .env.'
    );
  });
  try {
    return await work(client);
  } finally {
    await client.end();
  }
};

/** Creates the database if it is missing, and gives its address. */
export const ensureDatabase = name =>
  withMaintenanceClient(async client => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0) {
      await client.query(
        `create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`
      );
    }
    return siblingDatabaseUrl(name);
  });

export const dropDatabase = name =>
  withMaintenanceClient(client =>
    client.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`)
  );
