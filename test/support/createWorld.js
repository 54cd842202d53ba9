import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { dropDatabase, ensureDatabase } from '../../dev/server/databases.js';
import { startStandIns } from '../../dev/server/startStandIns.js';
import { createServer } from '../../server/createServer.js';
import { migrate } from '../../server/database/migrate.js';
import { loadJobs } from '../../server/runJobs.js';
import { createTestClock } from '../standIns/clock.js';
import { createClient } from './createClient.js';
import { freePort } from './freePort.js';

/**
 * A Kushal of one's own: the real server on a new database, with recorders and a clock to move.
 * The world is also the server's context, so it can be handed to any operation.
 */
export const createWorld = async ({ env, clock = createTestClock(), ...overrides } = {}) => {
  const name = `kushal_test_${randomBytes(6).toString('hex')}`;
  const port = await freePort();
  const ownEnv = {
    DATABASE_URL: await ensureDatabase(name),
    PORT: String(port),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    FILES_DIR: await mkdtemp(join(tmpdir(), `${name}-`)),
  };
  const { services, stop, ...standIns } = await startStandIns({ ...ownEnv, ...env }, { clock });
  const { settings } = services;
  await migrate(settings.databaseUrl);

  const logLines = [];
  const server = await createServer({
    ...services,
    logStream: { write: line => logLines.push(line) },
    ...overrides,
  });
  const { context } = server;
  const jobs = await loadJobs();

  return {
    ...context,
    ...standIns,
    server,
    logLines,
    /** Calls the API with no token. */
    anyone: createClient({ server, logLines }),
    /** Runs every job once. */
    runJobs: async () => {
      for (const job of jobs) await job.run(context);
    },
    close: async () => {
      await server.close();
      await stop();
      await context.database.close();
      await dropDatabase(name);
      await rm(settings.filesDir, { recursive: true, force: true });
    },
  };
};
