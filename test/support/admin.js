import { join } from 'node:path';

import { runImport } from '../../server/admin/imports/runImport.js';
import { readCommand } from '../../server/admin/readCommand.js';
import { openSession } from '../../server/operations/accounts/signIn.js';
import { findUserByPhone } from '../../server/queries/users.js';
import { createClient } from './createClient.js';

export const sheetPath = kind => join(import.meta.dirname, 'sheets', `${kind}.csv`);

/** Runs one of the operator's commands in this process. */
export const admin = async ({ database, clock }, ...args) => {
  const lines = [];
  const log = line => lines.push(line);
  const exitCode = await (
    await readCommand(args)
  )({ database, clock, console: { log, error: log } });
  return { exitCode, printed: lines.join('\n') };
};

export const importText = (world, kind, text, options) =>
  runImport(world, kind, Buffer.from(text), options);

export const SAMPLE_KINDS = [
  'cities',
  'partners',
  'staff',
  'doctors',
  'hours',
  'medicines',
  'stock',
  'tests',
  'lab-prices',
];

/** Bengaluru with one of everything, from the files in sheets/. */
export const importSampleCity = async world => {
  for (const kind of SAMPLE_KINDS) {
    const { exitCode, printed } = await admin(world, 'import', kind, sheetPath(kind));
    if (exitCode !== 0) throw new Error(printed);
  }
};

/** An imported person, who is also an API client. */
export const signedInAs = async (world, phone) => {
  const user = await findUserByPhone(world.database, phone);
  return {
    ...user,
    ...createClient(world, await openSession(world.database, user.id, world.clock.now())),
  };
};
