import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { after } from 'node:test';

import { startProcessor } from '../../../dev/processor/startProcessor.js';
import { dropDatabase, ensureDatabase } from '../../../dev/server/databases.js';
import { STAND_IN_ENVIRONMENT } from '../../../dev/server/standInSettings.js';
import { systemClock } from '../../../server/services/systemClock.js';
import { readSettings } from '../../../server/settings.js';
import { eventually } from '../eventually.js';
import { freePort } from '../freePort.js';
import { httpClient } from './httpClient.js';
import { copyRelease, runScript } from './release.js';
import { startGateway } from './startGateway.js';

/**
 * What an operator starts from: a release, an empty database and settings, here aimed at a gateway
 * and a processor on loopback. It is all removed when the test file ends.
 */
export const deploy = async overrides => {
  const databaseName = `kushal_test_${randomBytes(6).toString('hex')}`;
  const [folder, gateway] = [await copyRelease(), await startGateway()];
  const env = {
    ...STAND_IN_ENVIRONMENT,
    DATABASE_URL: await ensureDatabase(databaseName),
    DATABASE_POOL_SIZE: '6',
    PUBLIC_URL: 'https://kushal.example',
    SECRET_KEY: randomBytes(32).toString('hex'),
    FILES_DIR: join(folder, 'files'),
    SMS_URL: gateway.url,
    LOG_LEVEL: 'error',
    ...overrides,
  };
  const processor = await startProcessor(readSettings(env), { clock: systemClock });
  env.RAZORPAY_API_URL = processor.apiUrl;

  const servers = [];
  /** `npm start`, with some settings changed. */
  const run = changes => {
    const server = runScript(folder, { ...env, ...changes }, 'start');
    servers.push(server);
    return server;
  };

  const start = async port => {
    const PORT = String(port ?? (await freePort()));
    const origin = `http://127.0.0.1:${PORT}`;
    const server = { ...run({ PORT }), port: PORT, origin };
    await eventually(() => httpClient(origin).get('/health')).catch(cause => {
      throw new Error(`The server did not start: ${server.printed()}`, { cause });
    });
    return server;
  };

  const signIn = async ({ origin }, phone) => {
    await httpClient(origin).post('/auth/otp', { phone });
    const [code] = gateway.sent.findLast(({ to }) => to === phone).text.match(/\d{6}/);
    return httpClient(
      origin,
      (await httpClient(origin).post('/auth/verify', { phone, code })).token
    );
  };

  after(async () => {
    await Promise.all(servers.map(({ kill }) => kill()));
    gateway.stop();
    await processor.stop();
    await dropDatabase(databaseName);
    await rm(folder, { recursive: true, force: true });
  });

  const admin = (...args) =>
    runScript(folder, { DATABASE_URL: env.DATABASE_URL }, 'admin', ...args).ended;
  return { databaseName, env, gateway, processor, run, start, signIn, admin };
};
