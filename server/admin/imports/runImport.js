import { Readable } from 'node:stream';

import { lockName } from '../../database/sql.js';
import { loadFolder } from '../../loadFolder.js';
import { markSavepoint, refreshStatistics } from '../../queries/imports.js';
import { refuse } from '../Refusal.js';
import { createTally } from './createTally.js';
import { fieldOf } from './fieldOf.js';
import { findHeader, mentionsAll, withNames } from './findHeader.js';
import { readRows } from './readRows.js';
import { readSheet } from './readSheet.js';

const BATCH_ROWS = 500;
const PROGRESS_ROWS = 20 * BATCH_ROWS;

/**
 * Each file in kinds/ exports `kind`:
 * - `name`
 * - `columns`: `{ heading, field?, aliases?, optional?, blank? }`, with `read(text)` or, to look
 *   things up first, `prepare(tx, texts)`, which gives a `read`
 * - `key?`: the fields that no two rows of a file may share
 * - `passesOver?(row)`: true for a row that is not for us, whatever its faults
 * - `wholeFile?`: true if rows depend on each other, so that `save` needs them all at once
 * - `save(tx, rows, { now, tally })`: stores the rows that it does not give to the tally's `refuse`
 *   or `passOver`
 */
const findKind = async name => {
  const kinds = await loadFolder(new URL('kinds/', import.meta.url), 'kind');
  return (
    kinds.find(kind => kind.name === name) ??
    refuse(`"${name}" is not a kind of import. Use ${kinds.map(kind => kind.name).join(', ')}.`)
  );
};

/** Gives a check that says which earlier line had a row's key. */
const watchKeys = ({ key, columns }) => {
  const firstLines = new Map();
  const headings = columns
    .filter(column => key.includes(fieldOf(column)))
    .map(({ heading }) => heading);

  return row => {
    const value = JSON.stringify(key.map(field => row[field]));
    const firstLine = firstLines.get(value);
    if (!firstLine) firstLines.set(value, row.line);
    return firstLine && `it repeats the ${headings.join(' and ')} of line ${firstLine}`;
  };
};

/** Leaves out the headings that files repeat when they are joined together. */
async function* batchesUnder(header, rows, size) {
  const batch = [];
  for await (const row of rows) {
    if (header.cells.some((heading, i) => heading !== row.cells[i])) batch.push(row);
    if (batch.length === size) yield batch.splice(0);
  }
  if (batch.length > 0) yield batch;
}

const loadRows = async (tx, { kind, header, rows, now, onProgress }) => {
  const tally = createTally();
  const repeatOf = kind.key && watchKeys(kind);
  let total = 0;

  for await (const batch of batchesUnder(header, rows, kind.wholeFile ? Infinity : BATCH_ROWS)) {
    const sound = [];
    for (const { faults, ...row } of await readRows(tx, header, batch)) {
      const cause = faults.join('; ') || repeatOf?.(row);
      if (kind.passesOver?.(row)) tally.passOver();
      else if (cause) tally.refuse(row, cause);
      else sound.push(row);
    }
    if (sound.length > 0) await kind.save(tx, sound, { now, tally });

    total += batch.length;
    if (total % PROGRESS_ROWS === 0) onProgress?.(total);
  }
  if (total === 0) refuse(`There are no rows under the headings on line ${header.line}.`);
  return tally.outcomeOf(total);
};

/**
 * Loads a file's good rows in one transaction, and says what became of every row. `bytes` is a
 * buffer or a stream.
 */
export const runImport = async ({ database, clock }, kindName, bytes, options = {}) => {
  const { dryRun, renamings = [], onProgress } = options;
  const kind = await findKind(kindName);
  const columns = withNames(kind.columns, renamings);
  const rows = readSheet(Readable.from(bytes), line => mentionsAll(columns, line));
  const header = await findHeader(rows, columns);

  const outcome = await database.transaction(async tx => {
    await lockName(tx, 'import');
    const savepoint = dryRun && (await markSavepoint(tx));
    const counts = await loadRows(tx, { kind, header, rows, now: clock.now(), onProgress });
    if (savepoint) await savepoint.undo();
    return counts;
  });
  if (!dryRun && outcome.added >= BATCH_ROWS) await refreshStatistics(database);
  return { ...outcome, unread: header.unread };
};
