import { lockName } from '../../database/sql.js';
import { loadFolder } from '../../loadFolder.js';
import { markSavepoint, refreshStatistics } from '../../queries/imports.js';
import { refuse } from '../Refusal.js';
import { createTally } from './createTally.js';
import { findHeader } from './findHeader.js';
import { readRows } from './readRows.js';
import { readSheet } from './readSheet.js';

const BATCH_ROWS = 250;
const PROGRESS_ROWS = 40 * BATCH_ROWS;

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
    .filter(({ heading, field = heading }) => key.includes(field))
    .map(({ heading }) => heading);

  return row => {
    const value = JSON.stringify(key.map(field => row[field]));
    const firstLine = firstLines.get(value);
    if (!firstLine) firstLines.set(value, row.line);
    return firstLine && `it repeats the ${headings.join(' and ')} of line ${firstLine}`;
  };
};

const loadRows = async (tx, { kind, header, body, now, onProgress }) => {
  const tally = createTally(body.length);
  const repeatOf = kind.key && watchKeys(kind);
  const size = kind.wholeFile ? body.length : BATCH_ROWS;

  for (let done = 0; done < body.length; done += size) {
    if (done > 0 && done % PROGRESS_ROWS === 0) onProgress?.(done, body.length);

    const sound = [];
    for (const { faults, ...row } of await readRows(tx, header, body.slice(done, done + size))) {
      const cause = faults.join('; ') || repeatOf?.(row);
      if (kind.passesOver?.(row)) tally.passOver();
      else if (cause) tally.refuse(row, cause);
      else sound.push(row);
    }
    if (sound.length > 0) await kind.save(tx, sound, { now, tally });
  }
  return tally.outcome();
};

/** Loads a file's good rows in one transaction, and says what became of every row. */
export const runImport = async ({ database, clock }, kindName, bytes, options = {}) => {
  const { dryRun, renamings = [], onProgress } = options;
  const kind = await findKind(kindName);
  const rows = readSheet(bytes);
  const header = findHeader(rows, kind.columns, renamings);
  // Files that were joined together repeat their headings.
  const isHeadings = cells => header.cells.every((heading, i) => heading === cells[i]);
  const body = rows.filter(({ line, cells }) => line > header.line && !isHeadings(cells));

  const outcome = await database.transaction(async tx => {
    await lockName(tx, 'import');
    const savepoint = dryRun && (await markSavepoint(tx));
    const counts = await loadRows(tx, { kind, header, body, now: clock.now(), onProgress });
    if (savepoint) await savepoint.undo();
    return counts;
  });
  if (!dryRun && outcome.added >= BATCH_ROWS) await refreshStatistics(database);
  return { ...outcome, unread: header.unread };
};
