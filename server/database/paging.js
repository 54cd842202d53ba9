import { empty, join } from 'sql-template-tag';

import { Problem } from '../../rules/Problem.js';
import { sql } from './sql.js';

export const PAGE_SIZE = { usual: 20, most: 200 };

const encodeCursor = values => Buffer.from(JSON.stringify(values)).toString('base64url');

/** The sort values of the last row of the page before, as `pageOf` wrote them. */
export const decodeCursor = (after, count) => {
  try {
    const values = JSON.parse(Buffer.from(after, 'base64url'));
    if (Array.isArray(values) && values.length === count) return values;
  } catch {
    // Not JSON, which is refused like any other cursor that we did not write.
  }
  throw new Problem('bad_input', { cause: 'after is not the next of an earlier page' });
};

/** `{ items, next }` from up to `limit + 1` rows. */
export const pageOf = (rows, limit, cursorOf) => ({
  items: rows.slice(0, limit),
  next: rows.length > limit ? encodeCursor(cursorOf(rows[limit - 1])) : null,
});

/**
 * One page of a select that ends in its where clause. `by` maps each sort field of a row to its
 * column, ending in a unique one: `{ start: sql`a.start`, id: sql`a.id` }`.
 */
export const selectPage = async (
  db,
  select,
  { by, descending, after, limit = PAGE_SIZE.usual }
) => {
  const columns = Object.values(by);
  const [beyond, direction] = descending ? [sql`<`, sql`desc`] : [sql`>`, sql`asc`];
  const resume = after
    ? sql`and (${join(columns)}) ${beyond} (${join(decodeCursor(after, columns.length))})`
    : empty;
  const order = join(columns.map(column => sql`${column} ${direction}`));

  const rows = await db.all(sql`${select} ${resume} order by ${order} limit ${limit + 1}`);
  return pageOf(rows, limit, row => Object.keys(by).map(field => row[field]));
};
