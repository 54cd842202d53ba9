import { sql } from '../database/sql.js';

/**
 * Takes the first free seat at a slot's time; a doctor has one. A seat that another transaction is
 * taking is waited for rather than skipped, since that transaction may yet roll back.
 */
export const takeSeat = (tx, slotId, now) =>
  tx.one(sql`
    update slots set booked = true
    where id = (
      select seat.id from slots asked join slots seat using (owner_id, start)
      where asked.id = ${slotId} and start > ${now} and not seat.booked and not seat.blocked
      order by seat.seat limit 1 for no key update of seat)
    returning id, owner_type, owner_id, start, ends_at, mode`);

/** Knows a withdrawn slot too, so that a stale tap is told that the time has gone. */
export const findSlotTime = (db, id) =>
  db.one(sql`
    select owner_id, start from slots where id = ${id}
    union all select owner_id, start from withdrawn_slots where id = ${id}`);

export const freeSlot = (tx, id) => tx.run(sql`update slots set booked = false where id = ${id}`);
