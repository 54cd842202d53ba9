import { rowValues, sql } from '../database/sql.js';

export const insertCode = (db, code) =>
  db.value(sql`insert into codes ${rowValues(code)} returning id`);

export const countCodesSince = (db, { recipientHash, addressHash }, since) =>
  db.one(sql`
    select
      count(*) filter (where recipient_hash = ${recipientHash} and not used) as unused,
      count(*) filter (where address_hash = ${addressHash}) as from_address
    from codes
    where (recipient_hash = ${recipientHash} or address_hash = ${addressHash}) and created_at > ${since}`);

export const lockNewestCode = (tx, recipientHash) =>
  tx.one(sql`
    select * from codes where recipient_hash = ${recipientHash} order by id desc limit 1 for update`);

export const recordTry = (tx, id, { used }) =>
  tx.run(sql`update codes set tries = tries + 1, used = ${used} where id = ${id}`);

export const deleteCode = (db, id) => db.run(sql`delete from codes where id = ${id}`);

export const deleteCodesBefore = (db, instant) =>
  db.run(sql`delete from codes where created_at < ${instant}`);
