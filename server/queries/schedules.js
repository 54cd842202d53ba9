import { rowValues, sql } from '../database/sql.js';

/** The doctor or the lab with this id, and the partner whose staff run its schedule. */
export const findOwner = (db, id) =>
  db.one(sql`
    select 'doctor' as owner_type, id as owner_id, name, partner_id from doctors where id = ${id}
    union all
    select 'lab', id, name, id from partners where id = ${id} and type = 'lab'`);

/** Makes the changes to one schedule take turns. Take it before other locks. */
export const lockSchedule = (tx, { ownerType, ownerId }) =>
  tx.one(sql`
    insert into schedules ${rowValues({ ownerType, ownerId })}
    on conflict (owner_id) do update set owner_type = excluded.owner_type returning *`);

export const markFilled = (db, { ownerId }, today) =>
  db.run(sql`update schedules set filled_on = ${today} where owner_id = ${ownerId}`);

/** A batch in no order, so that server processes seldom pick the same schedules. */
export const listUnfilled = (db, today) =>
  db.all(sql`select * from schedules where filled_on < ${today} order by random() limit 500`);

export const listHours = (db, ownerId) =>
  db.all(sql`select * from weekly_hours where owner_id = ${ownerId} order by weekday, from_minute`);

export const deleteHours = (db, ownerId) =>
  db.run(sql`delete from weekly_hours where owner_id = ${ownerId}`);

export const insertHours = (db, { ownerType, ownerId }, hours) =>
  db.run(sql`
    insert into weekly_hours
      (owner_type, owner_id, weekday, from_minute, to_minute, minutes, mode, seats)
    select ${ownerType}, ${ownerId}, h.* from json_to_recordset(${JSON.stringify(hours)})
      as h (weekday int, "fromMinute" int, "toMinute" int, minutes int, mode text, seats int)`);

/** Leave that has not ended, earliest first. */
export const listLeaves = (db, ownerId, today) =>
  db.all(sql`
    select * from leaves where owner_id = ${ownerId} and last_date >= ${today} order by first_date`);

export const insertLeave = (db, leave) =>
  db.value(sql`insert into leaves ${rowValues(leave)} returning id`);

export const deleteLeave = (db, ownerId, id) =>
  db.run(sql`delete from leaves where id = ${id} and owner_id = ${ownerId}`);
