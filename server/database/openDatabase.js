import pg from 'pg';

import { Problem } from '../../rules/Problem.js';
import { connectionOptions } from './connect.js';
import { statementsOn } from './statements.js';

// Lost or refused connection, failover, deadlock, no resources, shutdown: a retry may well work.
const PASSING_STATE = /^(08|25006|28|3D|40|53|55|57)/;

const unlessDown = promise =>
  promise.catch(cause => {
    const isOurFault = cause instanceof pg.DatabaseError && !PASSING_STATE.test(cause.code);
    throw isOurFault ? cause : new Problem('unavailable', undefined, { cause });
  });

const over = client => statementsOn(query => unlessDown(client.query(query)));

/** The pool. It and each transaction answer `all`, `one`, `value` and `run`. */
export const openDatabase = (databaseUrl, { poolSize = 10 } = {}) => {
  const pool = new pg.Pool({ ...connectionOptions(databaseUrl), max: poolSize });
  // A lost connection fails its own query. Without these listeners it would end the process too.
  const ignore = () => {};
  pool.on('error', ignore);
  pool.on('connect', client => client.on('error', ignore));

  const transaction = async work => {
    const client = await unlessDown(pool.connect());
    let broken = false;
    try {
      await unlessDown(client.query('begin'));
      const result = await work(over(client));
      await unlessDown(client.query('commit'));
      return result;
    } catch (error) {
      await client.query('rollback').catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  };

  return { ...over(pool), transaction, close: () => pool.end() };
};
