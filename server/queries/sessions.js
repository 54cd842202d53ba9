import { batched } from '../database/batched.js';
import { rowValues, sql } from '../database/sql.js';

export const insertSession = (db, session) =>
  db.run(sql`insert into sessions ${rowValues(session)}`);

const listHolders = batched(
  { tokenHash: 'text' },
  ({ tokenHash }) => sql`
    select s.token_hash, s.last_used_at, u.id, u.role, u.city_id, u.partner_id,
      case when u.role = 'doctor' then (select id from doctors where user_id = u.id) end as doctor_id
    from sessions s join users u on u.id = s.user_id
    where s.token_hash = ${tokenHash} and u.active`
);

/** Who holds a token, with what the routes need to scope their queries. */
export const findCaller = async (db, tokenHash) => (await listHolders(db, { tokenHash }))[0];

export const touchSession = (db, tokenHash, at) =>
  db.run(sql`update sessions set last_used_at = ${at} where token_hash = ${tokenHash}`);

export const deleteSession = (db, tokenHash) =>
  db.run(sql`delete from sessions where token_hash = ${tokenHash}`);

export const deleteSessionsOf = (db, userId) =>
  db.run(sql`delete from sessions where user_id = ${userId}`);

export const deleteSessionsUnusedSince = (db, instant) =>
  db.run(sql`delete from sessions where last_used_at < ${instant}`);
