import { hash } from 'node:crypto';

const camelCase = name => name.replace(/_([a-z])/g, (_, letter) => letter.toUpperCase());

const remembering = compute => {
  const results = new Map();
  return key => results.get(key) ?? results.set(key, compute(key)).get(key);
};

const nameFor = remembering(text => hash('sha1', text));
const keyFor = remembering(camelCase);

const objectsOf = ({ fields, rows }) => {
  const keys = fields.map(({ name }) => keyFor(name));
  return rows.map(cells => {
    const row = {};
    keys.forEach((key, i) => (row[key] = cells[i]));
    return row;
  });
};

/**
 * Runs `sql` templates as named prepared statements, and gives rows in camel case. Each distinct
 * text stays prepared, so pass a list as one array value rather than joining it into the text.
 */
export const statementsOn = query => {
  const send = ({ text, values }) => query({ name: nameFor(text), text, values, rowMode: 'array' });
  return {
    all: async statement => objectsOf(await send(statement)),
    /** The first row, if any. */
    one: async statement => objectsOf(await send(statement))[0],
    /** The first cell, if any. */
    value: async statement => (await send(statement)).rows[0]?.[0],
    /** How many rows were touched. */
    run: async statement => (await send(statement)).rowCount,
  };
};
