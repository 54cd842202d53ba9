import { assignments, rowValues, sql } from '../database/sql.js';

export const insertCharge = (db, charge) =>
  db.one(sql`insert into charges ${rowValues(charge)} returning *`);

export const findCharge = (db, id) => db.one(sql`select * from charges where id = ${id}`);

/** With the language of whoever pays it. */
export const findChargeByLink = (db, linkId) =>
  db.one(sql`
    select c.*, u.language from charges c left join users u on u.id = c.user_id
    where c.link_id = ${linkId}`);

/** Take it after the user's lock, and before that of whatever the charge pays for. */
export const lockCharge = (tx, id) =>
  tx.one(sql`select * from charges where id = ${id} for no key update`);

export const updateCharge = (db, id, changes) =>
  db.one(sql`update charges set ${assignments(changes)} where id = ${id} returning *`);

/** Takes charges that are due a check, live ones first, and keeps others off them until `until`. */
export const claimDueCharges = (db, { now, until, limit }) =>
  db.all(sql`
    with due as (
      select id from charges where next_check_at <= ${now}
      order by status <> 'pending', next_check_at limit ${limit} for no key update skip locked)
    update charges c set next_check_at = ${until} from due where c.id = due.id returning c.*`);

/** Does nothing if the charge has moved on since it was read, since that set its own next check. */
export const scheduleCheck = (db, { id, status }, nextCheckAt) =>
  db.run(sql`
    update charges set next_check_at = ${nextCheckAt}
    where id = ${id} and status = ${status} and next_check_at is not null`);
