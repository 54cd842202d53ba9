import { createServer } from './createServer.js';
import { migrate } from './database/migrate.js';
import { serve, stopOnSignal } from './serve.js';
import { createServices } from './services/createServices.js';
import { loadEnvironment, readSettings, SettingsError } from './settings.js';

try {
  const settings = readSettings(loadEnvironment());
  await migrate(settings.databaseUrl);
  stopOnSignal(await serve(await createServer(createServices(settings))));
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
