import { sql } from '../database/sql.js';

/** Takes a key with a new id for its result, or waits for whoever is using it and gives what they stored. */
export const claimKey = (tx, userId, { key, fingerprint, at }) =>
  tx.one(sql`
    insert into idempotency_keys (user_id, key, fingerprint, result_id, created_at)
    values (${userId}, ${key}, ${fingerprint}, new_id(), ${at})
    on conflict (user_id, key) do update set created_at = excluded.created_at
    returning fingerprint, result_id, xmax = 0 as is_new`);

export const storeKeyResult = (tx, userId, { key }, resultId) =>
  tx.run(sql`
    update idempotency_keys set result_id = ${resultId} where user_id = ${userId} and key = ${key}`);

export const deleteKeysBefore = (db, instant) =>
  db.run(sql`delete from idempotency_keys where created_at < ${instant}`);
