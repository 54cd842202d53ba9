import { ROOM } from '../../rules/teleconsults.js';
import { before } from '../../rules/time.js';
import { rowValues, sql } from '../database/sql.js';

export const insertMessage = (db, message) =>
  db.run(sql`insert into messages ${rowValues(message)}`);

/**
 * Having waited for the gateway, a message is stale if its visit has moved or ended; a reminder
 * also once the visit has started, and a call to join once the room has closed.
 */
export const lockDueMessage = (tx, channel, now) =>
  tx.one(sql`
    select m.*, m.template in ('appointment_reminder', 'call_ready') and not exists (
        select from appointments a
        where a.id = (m.details->>'appointmentId')::uuid and a.status in ('booked', 'confirmed')
          and a.start = (m.details->>'start')::timestamptz
          and a.start > case m.template
            when 'call_ready' then ${before(now, ROOM.closesAfter)}::timestamptz else ${now} end
      ) as is_stale
    from messages m
    where m.channel = ${channel} and m.next_attempt_at <= ${now}
    order by m.next_attempt_at limit 1
    for update of m skip locked`);

export const postponeMessage = (tx, id, until) =>
  tx.run(
    sql`update messages set attempts = attempts + 1, next_attempt_at = ${until} where id = ${id}`
  );

export const deleteMessage = (tx, id) => tx.run(sql`delete from messages where id = ${id}`);
