import { Problem } from '../../rules/Problem.js';
import { migrate } from '../database/migrate.js';
import { openDatabase } from '../database/openDatabase.js';
import { systemClock } from '../services/systemClock.js';
import { blameSetting, loadEnvironment, readSettings, SettingsError } from '../settings.js';
import { describeCommands, readCommand } from './readCommand.js';
import { Refusal } from './Refusal.js';

const run = async args => {
  if (args.includes('--help') || args[0] === 'help') return console.log(await describeCommands());

  const command = await readCommand(args);
  const { databaseUrl } = readSettings(loadEnvironment(), ['DATABASE_URL']);
  await migrate(databaseUrl).catch(blameSetting('DATABASE_URL'));

  const database = openDatabase(databaseUrl);
  return command({ database, clock: systemClock, console }).finally(database.close);
};

process.exitCode = await run(process.argv.slice(2)).catch(error => {
  const isExplained = [Refusal, Problem, SettingsError].some(type => error instanceof type);
  console.error(isExplained ? error.message : error);
  return 1;
});
