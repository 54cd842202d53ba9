import { setTimeout as sleep } from 'node:timers/promises';

import DataLoader from 'dataloader';
import { join, raw } from 'sql-template-tag';

import { Problem } from '../../rules/Problem.js';
import { sql } from './sql.js';

const LONGEST_WAIT_MS = 20;

/** A batch leaves at once, unless the one before is still out: a busy server's batches grow. */
const createLoader = answer => {
  let out = null;
  const batchScheduleFn = leave =>
    out ? Promise.race([out, sleep(LONGEST_WAIT_MS)]).then(leave) : setImmediate(leave);

  return new DataLoader(calls => (out = answer(calls).finally(() => (out = null))), {
    cache: false,
    maxBatchSize: 64,
    batchScheduleFn,
  });
};

/**
 * Makes `(db, values) => rows` from a select that nearly every request runs. Calls that arrive
 * together share one round trip, which costs more than such a select does. Nothing is cached.
 * `types` names each value's SQL type, and `selectFor` is given the values as columns.
 */
export const batched = (types, selectFor) => {
  const names = Object.keys(types);
  const columns = join(names.map(name => raw(`"${name}" ${types[name]}`)));
  const select = selectFor(Object.fromEntries(names.map(name => [name, raw(`call."${name}"`)])));

  const answer = async (db, calls) => {
    const numbered = JSON.stringify(calls.map((values, turn) => ({ turn, ...values })));
    const rows = await db.all(sql`
      select call.turn, answer.*
      from json_to_recordset(${numbered}) as call (turn int, ${columns}),
        lateral (${select} offset 0) answer`);
    const answers = calls.map(() => []);
    for (const row of rows) answers[row.turn].push(row);
    return answers;
  };

  // One caller's bad value, such as the year 0, must not fail the others.
  const answerOrBlame = (db, calls) =>
    answer(db, calls).catch(error => {
      if (calls.length === 1 || error instanceof Problem) return calls.map(() => error);
      return Promise.all(calls.map(async call => (await answerOrBlame(db, [call]))[0]));
    });

  const loaders = new WeakMap();
  return (db, values) => {
    if (!loaders.has(db))
      loaders.set(
        db,
        createLoader(calls => answerOrBlame(db, calls))
      );
    return loaders.get(db).load(values);
  };
};
