import sql, { empty, join, raw } from 'sql-template-tag';

export { sql };

/** A table or column name, from its camel-case spelling. */
export const identifier = name =>
  raw(`"${name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`).replaceAll('"', '""')}"`);

const givenEntries = row =>
  Object.entries(row)
    .filter(([, value]) => value !== undefined)
    .sort(([a], [b]) => (a < b ? -1 : 1));

/** A clause that is there only if its condition holds, so each filter gets a plan of its own. */
export const when = (condition, clause) => (condition ? clause : empty);

/** `(a, b) values ($1, $2)`. Undefined fields take their defaults. */
export const rowValues = row => {
  const entries = givenEntries(row);
  const names = join(entries.map(([name]) => identifier(name)));
  return sql`(${names}) values (${join(entries.map(([, value]) => value))})`;
};

/** `a = $1, b = $2`. Undefined fields stay as they are. */
export const assignments = changes =>
  join(givenEntries(changes).map(([name, value]) => sql`${identifier(name)} = ${value}`));

/** Holds a lock on any name, across server processes, until the transaction ends. */
export const lockName = (tx, name) =>
  tx.run(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
