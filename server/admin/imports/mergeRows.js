import { lockStoredRows, upsertRows } from '../../queries/imports.js';
import { causeOfRefusal } from '../Refusal.js';
import { fieldOf } from './fieldOf.js';

/**
 * Lays rows over those of `table` that have their `key`, or over `defaults`, and writes the `fields`
 * of the ones that differ. `complete(row, stored)` may refuse a row or give fields that follow from
 * the others. Gives the written rows.
 */
export const mergeRows = async (tx, { table, key, fields, defaults, complete }, rows, tally) => {
  const storedRows = await lockStoredRows(tx, { table, key }, rows);
  const [added, changed] = [[], []];

  rows.forEach((given, i) => {
    const stored = storedRows[i];
    const row = Object.assign({}, stored ?? defaults, given);
    const cause = causeOfRefusal(() => Object.assign(row, complete?.(row, stored)));

    if (cause) tally.refuse(given, cause);
    else if (!stored) added.push(row);
    else if (fields.some(field => row[field] !== stored[field])) changed.push(row);
  });

  tally.countWritten({ added: added.length, changed: changed.length });
  return upsertRows(tx, { table, key, fields }, [...added, ...changed]);
};

/** A kind whose columns are those of one table. `afterWrite(tx, rows)` gets what was written. */
export const tableKind = ({ name, columns, afterWrite, ...target }) => {
  const fields = columns.map(fieldOf);
  return {
    name,
    columns,
    key: target.key,
    save: async (tx, rows, { tally }) => {
      const written = await mergeRows(tx, { ...target, fields }, rows, tally);
      if (written.length > 0) await afterWrite?.(tx, written);
    },
  };
};
