import { existsSync } from 'node:fs';

import { SETTINGS } from './settingsTable.js';

const camelCase = name => name.toLowerCase().replace(/_(.)/g, (_, letter) => letter.toUpperCase());

export class SettingsError extends Error {}

/** For a setting that is well formed but fails when used, such as a port that is taken. */
export const blameSetting =
  name =>
  ({ message, code }) => {
    throw new SettingsError(`Kushal cannot use ${name}: ${message || code}.`);
  };

/** The environment, then `.env` for whatever it leaves unset. */
export const loadEnvironment = () => {
  if (existsSync('.env')) process.loadEnvFile('.env');
  return process.env;
};

const faultOf = (name, env) => {
  const { required, expected, accepts } = SETTINGS[name];
  if (!env[name]) return required?.(env) && `${name} is missing: it must be ${expected}.`;
  return accepts?.(env[name]) === false && `${name} is wrong: it must be ${expected}.`;
};

/** Settings by their camel-case names. One error names all that are missing or wrong. */
export const readSettings = (env, names = Object.keys(SETTINGS)) => {
  const faults = names.map(name => faultOf(name, env)).filter(Boolean);
  if (faults.length) throw new SettingsError(['Kushal cannot start.', ...faults].join('\n  '));

  const valueOf = name => {
    const { read = String, fallback } = SETTINGS[name];
    return env[name] ? read(env[name]) : fallback;
  };
  return Object.fromEntries(names.map(name => [camelCase(name), valueOf(name)]));
};
