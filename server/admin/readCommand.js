import { parseArgs } from 'node:util';

import { loadFolder } from '../loadFolder.js';
import { refuse } from './Refusal.js';

/**
 * Each file in commands/ exports `command`: `{ name, operands, options?, optionsUsage?, summary,
 * run(context, operands, options) }`, where `run` gives the exit code.
 */
const loadCommands = () => loadFolder(new URL('commands/', import.meta.url), 'command');

const usageOf = ({ name, operands, optionsUsage = [] }) =>
  [name, ...operands, ...optionsUsage].join(' ');

export const describeCommands = async () => {
  const entries = (await loadCommands()).map(each => `  ${usageOf(each)}\n      ${each.summary}`);
  return ['Usage: npm run admin -- COMMAND', '', ...entries].join('\n');
};

const readArguments = (command, args) => {
  const usage = `Usage: npm run admin -- ${usageOf(command)}`;
  try {
    const given = parseArgs({ args, options: command.options, allowPositionals: true });
    if (given.positionals.length === command.operands.length) return given;
  } catch (error) {
    refuse(`${error.message}\n${usage}`);
  }
  return refuse(usage);
};

/** The command that these arguments ask for, as a function of `{ database, clock, console }`. */
export const readCommand = async ([name, ...args]) => {
  const command = (await loadCommands()).find(each => each.name === name);
  if (!command) refuse(await describeCommands());

  const { positionals, values } = readArguments(command, args);
  return context => command.run(context, positionals, values);
};
