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

// With pg's own promises, V8 keeps every result until a full collection. With a callback it does not.
const senderFor = client => query =>
  unlessDown(
    new Promise((resolve, reject) => {
      client.query(query, (error, result) => (error ? reject(error) : resolve(result)));
    })
  );

/** The pool. It and each transaction answer `all`, `one`, `value` and `run`. */
export const openDatabase = (databaseUrl, { poolSize = 10 } = {}) => {
  const pool = new pg.Pool({ ...connectionOptions(databaseUrl), max: poolSize });
  // A lost connection fails its own query. Without these listeners it would end the process too.
  const ignore = () => {};
  pool.on('error', ignore);
  pool.on('connect', client => client.on('error', ignore));

  const transaction = async work => {
    const client = await unlessDown(pool.connect());
    const send = senderFor(client);
    let broken = false;
    try {
      await send('begin');
      const result = await work(statementsOn(send));
      await send('commit');
      return result;
    } catch (error) {
      await send('rollback').catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  };

  return { ...statementsOn(senderFor(pool)), transaction, close: () => pool.end() };
};
