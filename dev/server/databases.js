import pg from 'pg';

import { connectionOptions } from '../../server/database/connect.js';
import {
  blameSetting,
  loadEnvironment,
  readSettings,
  SettingsError,
} from '../../server/settings.js';

const USUAL_NAME = 'kushal_dev';

export const developmentDatabaseUrl = () => {
  const DATABASE_URL = loadEnvironment().DATABASE_URL || `postgres://localhost:5432/${USUAL_NAME}`;
  return readSettings({ DATABASE_URL }, ['DATABASE_URL']).databaseUrl;
};

export const nameOfDatabase = url =>
  decodeURIComponent(new URL(url).pathname.slice(1)) || USUAL_NAME;

/** The address of another database on the development server. */
export const siblingDatabaseUrl = name =>
  Object.assign(new URL(developmentDatabaseUrl()), { pathname: `/${name}` }).href;

/** Runs `work` with a client that can create and drop databases. */
export const withMaintenanceClient = async work => {
  const client = new pg.Client(connectionOptions(siblingDatabaseUrl('postgres')));
  await client.connect().catch(error => {
    const where = `at ${client.host}:${client.port} (${error.message || error.code})`;
    const advice =
      error instanceof pg.DatabaseError
        ? `PostgreSQL refused the sign-in ${where}, so`
        : `PostgreSQL did not answer ${where}, so start it, or`;
    throw new SettingsError(
      `${advice} set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/${USUAL_NAME} in the environment or in .env.`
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
      await client
        .query(`create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`)
        .catch(blameSetting('DATABASE_URL, whose user needs CREATEDB'));
    }
    return siblingDatabaseUrl(name);
  });

export const dropDatabase = name =>
  withMaintenanceClient(client =>
    client.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`)
  );
