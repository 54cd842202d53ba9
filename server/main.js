import { access, constants, mkdir } from 'node:fs/promises';

import { createServer } from './createServer.js';
import { migrate } from './database/migrate.js';
import { serve, stopOnSignal } from './serve.js';
import { createServices } from './services/createServices.js';
import { blameSetting, loadEnvironment, readSettings, SettingsError } from './settings.js';

/** So that a folder which cannot be written is found now, and not by the first upload. */
const prepareFolder = async path => {
  await mkdir(path, { recursive: true, mode: 0o700 });
  await access(path, constants.W_OK);
};

try {
  const settings = readSettings(loadEnvironment());
  await migrate(settings.databaseUrl).catch(blameSetting('DATABASE_URL'));
  if (!settings.s3Url) await prepareFolder(settings.filesDir).catch(blameSetting('FILES_DIR'));
  stopOnSignal(await serve(await createServer(createServices(settings))));
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
