import { indiaDate, indiaInstant } from '../../rules/time.js';
import { rowValues, sql } from '../database/sql.js';
import { onDate } from './onDate.js';

const seatsOf = ({ ownerId, start }) => sql`owner_id = ${ownerId} and start = ${start}`;

/** The member of appointment `a`, unless its doctor has since moved to a desk that must not see them. */
const ownPatient = sql`
  members m on m.id = a.member_id
    and not exists (select from doctors where id = a.doctor_id and partner_id is distinct from a.partner_id)`;

export const findSlot = (db, id) => db.one(sql`select * from slots where id = ${id}`);

export const listSlotsFrom = (db, ownerId, from) =>
  db.all(
    sql`select * from slots where owner_id = ${ownerId} and start >= ${from} order by start, seat`
  );

/** Each time once, free or not, with how many of its seats are taken. */
export const listTimes = (db, ownerId, date) =>
  db.all(sql`
    select (array_agg(id order by seat))[1] as id, start, max(ends_at) as ends_at, min(mode) as mode,
      count(*) as seats, count(*) filter (where booked) as taken,
      bool_and(blocked) as blocked, bool_or(one_off and not booked) as removable,
      array_remove(array_agg((
        select m.name from appointments a join ${ownPatient}
        where a.slot_id = slots.id and a.status <> 'cancelled') order by seat), null) as patient_names
    from slots where owner_id = ${ownerId} and ${onDate(sql`start`, date)}
    group by start order by start`);

export const countSeatsByDay = (db, ownerId, now) =>
  db.all(sql`
    select (start at time zone interval '+05:30')::date as date,
      count(*) filter (where not booked and not blocked and start > ${now}) as free,
      count(*) filter (where booked) as taken
    from slots where owner_id = ${ownerId} and start >= ${indiaInstant(indiaDate(now))}
    group by 1 order by 1`);

/** Passes over any that a slot made meanwhile overlaps. */
export const insertSlots = (db, { ownerType, ownerId }, slots) =>
  db.run(sql`
    insert into slots (owner_type, owner_id, start, ends_at, mode, seat)
    select ${ownerType}, ${ownerId}, s.* from json_to_recordset(${JSON.stringify(slots)})
      as s (start timestamptz, "endsAt" timestamptz, mode text, seat int)
    on conflict do nothing`);

/** Gives no id if it overlaps another slot of the same doctor. */
export const insertSlot = (db, slot) =>
  db.value(sql`insert into slots ${rowValues(slot)} on conflict do nothing returning id`);

export const nextSeat = (db, time) =>
  db.value(sql`select coalesce(max(seat), 0) + 1 from slots where ${seatsOf(time)}`);

export const setTimeBlocked = (db, time, blocked) =>
  db.run(sql`update slots set blocked = ${blocked} where ${seatsOf(time)}`);

const withdraw = which => sql`
  with gone as (delete from slots where ${which} and not booked returning id, owner_id, start)
  insert into withdrawn_slots select * from gone`;

export const deleteFreeSlots = (db, ids) => db.run(withdraw(sql`id = any(${ids})`));

export const deleteFreeOneOffs = (db, time) => db.run(withdraw(sql`${seatsOf(time)} and one_off`));

export const deleteFreeSlotsBefore = (db, ownerId, instant) => {
  const past = sql`owner_id = ${ownerId} and start < ${instant}`;
  return db.run(sql`
    with forgotten as (delete from withdrawn_slots where ${past})
    delete from slots where ${past} and not booked`);
};

/** The live appointments on these slots. A slot held for a teleconsult has none. */
export const listBookingsOn = (db, slotIds) =>
  db.all(sql`
    select a.id, a.start, a.mode, a.status, m.name as patient_name
    from appointments a left join ${ownPatient}
    where a.slot_id = any(${slotIds}) and a.status <> 'cancelled'
    order by a.start, a.id`);
