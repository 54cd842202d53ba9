import { open } from 'node:fs/promises';
import { resolve } from 'node:path';

import { runImport } from '../imports/runImport.js';
import { refuse } from '../Refusal.js';

const MAX_FILE_MB = 100;

const openFile = async file => {
  // npm runs scripts in the project's root, and says in INIT_CWD where the operator was.
  const path = resolve(process.env.INIT_CWD ?? '', file);
  const handle = await open(path).catch(error =>
    refuse(`${file} cannot be read: ${error.message}.`)
  );

  const stats = await handle.stat();
  if (stats.isDirectory()) refuse(`${file} is a folder, not a file.`);
  if (stats.size > MAX_FILE_MB * 2 ** 20) refuse(`${file} is over ${MAX_FILE_MB} MB. Split it.`);
  return handle.createReadStream();
};

const readRenaming = pair =>
  pair.match(/^(.+)=(.+)$/)?.slice(1) ?? refuse(`--map "${pair}" must be "Their heading=ours".`);

const describeOutcome = ({ loaded, added, changed, passedOver, refused }) => {
  const effect = added === undefined ? '' : ` (${added} new, ${changed} changed)`;
  const passed = passedOver > 0 ? `, ${passedOver} passed over` : '';
  return `${loaded} loaded${effect}, ${refused.length} refused${passed}.`;
};

const exitCodeOf = ({ loaded, refused }) => {
  if (loaded === 0) return 1;
  return refused.length > 0 ? 2 : 0;
};

export const command = {
  name: 'import',
  operands: ['KIND', 'FILE'],
  options: { 'dry-run': { type: 'boolean' }, map: { type: 'string', multiple: true } },
  optionsUsage: ['[--dry-run]', '[--map "Their heading=ours"]…'],
  summary: 'Load a spreadsheet that was saved as CSV.',
  run: async ({ console, ...context }, [kind, file], { 'dry-run': dryRun, map = [] }) => {
    const outcome = await runImport(context, kind, await openFile(file), {
      dryRun,
      renamings: map.map(readRenaming),
      onProgress: count => console.error(`${count} rows read…`),
    });

    for (const { line, cause } of outcome.refused) console.log(`Line ${line}: ${cause}`);
    if (outcome.unread.length > 0) console.log(`Columns not read: ${outcome.unread.join(', ')}.`);
    if (dryRun) console.log('This was a dry run, so nothing was saved.');
    console.log(describeOutcome(outcome));
    return exitCodeOf(outcome);
  },
};
