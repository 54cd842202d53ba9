import { homedir } from 'node:os';
import { join } from 'node:path';

import { createServer } from '../server/createServer.js';
import { migrate } from '../server/database/migrate.js';
import { serve, stopOnSignal } from '../server/serve.js';
import { loadEnvironment, SettingsError } from '../server/settings.js';
import { loadDemo } from './demo/loadDemo.js';
import { keepTeleconsultsOpen } from './demo/openTeleconsults.js';
import { TEST_LOGINS } from './demo/testLogins.js';
import { letBrowsersDownload } from './previewOptions.js';
import { developmentDatabaseUrl, ensureDatabase, nameOfDatabase } from './server/databases.js';
import { choosePorts } from './server/ports.js';
import { startStandIns } from './server/startStandIns.js';
import { startPreview } from './startPreview.js';

const welcome = (previewUrl, apiUrl) => `
  Kushal is running.

  App  ${previewUrl}
  API  ${apiUrl}/openapi.json

  Sign in with any Indian mobile number, or one of these. The code shows beside the app.
${Object.values(TEST_LOGINS)
  .map(({ role, name, phone }) => `    ${role.padEnd(14)} ${phone.slice(3)}  ${name}`)
  .join('\n')}
`;

const start = async () => {
  const { HOST, PORT, PREVIEW_PORT, LOG_LEVEL, TURN_URLS, TURN_SECRET } = loadEnvironment();
  const ports = await choosePorts({ HOST, PORT, PREVIEW_PORT });
  const databaseName = nameOfDatabase(developmentDatabaseUrl());
  // Outside the clone, like the database whose records these files belong to.
  const dataPath = join(homedir(), '.kushal-dev', databaseName);

  const {
    services,
    stop: stopStandIns,
    ...standIns
  } = await startStandIns(
    {
      DATABASE_URL: await ensureDatabase(databaseName),
      HOST,
      PORT: String(ports.api),
      PUBLIC_URL: `http://localhost:${ports.api}`,
      FILES_DIR: dataPath,
      LOG_LEVEL: LOG_LEVEL || 'warn',
      TURN_URLS,
      TURN_SECRET,
    },
    { port: ports.processor, ledgerFile: `${dataPath}-processor.json` }
  );
  await migrate(services.settings.databaseUrl);

  const server = await createServer(services);
  letBrowsersDownload(server);
  await loadDemo({ ...server.context, ...standIns });
  keepTeleconsultsOpen(server.context);
  const stopServer = await serve(server);
  const preview = await startPreview(server, ports.preview);

  stopOnSignal(async () => {
    await preview.close();
    await stopServer();
    await stopStandIns();
  });
  console.log(welcome(`http://localhost:${ports.preview}`, services.settings.publicUrl));
};

await start().catch(error => {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
});
