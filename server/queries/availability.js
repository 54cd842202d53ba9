import { AVAILABLE_NOW } from '../../rules/teleconsults.js';
import { after } from '../../rules/time.js';
import { sql } from '../database/sql.js';

/** Written so that the index which keeps a doctor's slots apart can answer it. */
const inTheWayOf = (doctorId, now) => sql`
  owner_type = 'doctor' and owner_id = ${doctorId}
  and tstzrange(start, ends_at) && tstzrange(${now}, ${after(now, AVAILABLE_NOW.slotLength)})`;

/** A slot whose visit ended ahead of its time. */
const isDoneWith = now => sql`
  (slots.start < ${now} and exists (
    select from appointments where slot_id = slots.id and status in ('completed', 'no_show')))`;

/** The condition that the doctor `d` has switched on "Available now", and has time for a call. */
export const isFreeNow = now => sql`
  (d.available_until is not null and d.available_until > ${now} and d.tele_enabled
    and not exists (
      select from slots
      where ${inTheWayOf(sql`d.id`, now)} and (booked or blocked) and not ${isDoneWith(now)}))`;

/** A doctor who gives teleconsults, or nothing. */
export const findTeleDoctor = (db, id) =>
  db.one(sql`select * from doctors where id = ${id} and active and tele_enabled`);

export const findAvailability = (db, doctorId, now) =>
  db.one(sql`
    select tele_enabled, available_until, ${isFreeNow(now)} as available_now
    from doctors d where id = ${doctorId}`);

export const setAvailableUntil = (db, doctorId, instant) =>
  db.run(sql`update doctors set available_until = ${instant} where id = ${doctorId}`);

/** For a consultation that starts now, free slots go and one that is done with is cut short. */
export const makeWayAt = async (tx, doctorId, now) => {
  const inTheWay = inTheWayOf(doctorId, now);
  await tx.run(sql`delete from slots where ${inTheWay} and not booked and not blocked`);
  await tx.run(sql`update slots set ends_at = ${now} where ${inTheWay} and ${isDoneWith(now)}`);
};
