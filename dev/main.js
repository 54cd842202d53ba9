import { fileURLToPath } from 'node:url';

import { createServer } from '../server/createServer.js';
import { migrate } from '../server/database/migrate.js';
import { serve, stopOnSignal } from '../server/serve.js';
import { loadEnvironment, SettingsError } from '../server/settings.js';
import { loadDemo } from './demo/loadDemo.js';
import { TEST_LOGINS } from './demo/testLogins.js';
import { letBrowsersDownload } from './previewOptions.js';
import {
  developmentDatabaseUrl,
  ensureDatabase,
  nameOfDatabase,
  NoPostgresError,
} from './server/databases.js';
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
  const [port, previewPort] = [PORT || '4000', PREVIEW_PORT || '5173'];
  const databaseName = nameOfDatabase(developmentDatabaseUrl());
  const dataPath = fileURLToPath(new URL(`../.data/${databaseName}`, import.meta.url));

  const {
    services,
    stop: stopStandIns,
    ...standIns
  } = await startStandIns(
    {
      DATABASE_URL: await ensureDatabase(databaseName),
      HOST,
      PORT: port,
      PUBLIC_URL: `http://localhost:${port}`,
      FILES_DIR: dataPath,
      LOG_LEVEL: LOG_LEVEL || 'warn',
      TURN_URLS,
      TURN_SECRET,
    },
    { port: Number(port) + 100, ledgerFile: `${dataPath}-processor.json` }
  );
  await migrate(services.settings.databaseUrl);

  const server = await createServer(services);
  letBrowsersDownload(server);
  await loadDemo({ ...server.context, ...standIns });
  const stopServer = await serve(server);
  const preview = await startPreview(server, Number(previewPort));

  stopOnSignal(async () => {
    await preview.close();
    await stopServer();
    await stopStandIns();
  });
  console.log(welcome(`http://localhost:${previewPort}`, services.settings.publicUrl));
};

await start().catch(error => {
  const isExplained = error instanceof NoPostgresError || error instanceof SettingsError;
  console.error(isExplained ? error.message : error);
  process.exit(1);
});
