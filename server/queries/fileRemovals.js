import { rowValues, sql } from '../database/sql.js';

export const planRemoval = (db, removal) =>
  db.run(sql`insert into file_removals ${rowValues(removal)}`);

/** Touches no row once a job has claimed the removal. */
export const cancelRemoval = (db, { fileKey, dueAt }) =>
  db.run(sql`delete from file_removals where file_key = ${fileKey} and due_at = ${dueAt}`);

export const hastenRemoval = (db, { fileKey }) =>
  db.run(sql`update file_removals set due_at = default where file_key = ${fileKey}`);

export const claimRemovals = (db, { now, retryAt, limit }) =>
  db.all(sql`
    update file_removals set due_at = ${retryAt}
    where file_key = any(array(
      select file_key from file_removals where due_at <= ${now}
      order by due_at limit ${limit} for update skip locked))
    returning file_key`);

export const finishRemoval = (db, fileKey) =>
  db.run(sql`delete from file_removals where file_key = ${fileKey}`);
