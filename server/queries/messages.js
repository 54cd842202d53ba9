import { rowValues, sql } from '../database/sql.js';

export const insertMessage = (db, message) =>
  db.run(sql`insert into messages ${rowValues(message)}`);

/** A reminder that waited for the gateway is stale once its visit has started, moved or ended. */
export const lockDueMessage = (tx, channel, now) =>
  tx.one(sql`
    select m.*, m.template = 'appointment_reminder' and not exists (
        select from appointments a
        where a.id = (m.details->>'appointmentId')::uuid and a.status in ('booked', 'confirmed')
          and a.start = (m.details->>'start')::timestamptz and a.start > ${now}) as is_stale
    from messages m
    where m.channel = ${channel} and m.next_attempt_at <= ${now}
    order by m.next_attempt_at limit 1
    for update of m skip locked`);

export const postponeMessage = (tx, id, until) =>
  tx.run(
    sql`update messages set attempts = attempts + 1, next_attempt_at = ${until} where id = ${id}`
  );

export const deleteMessage = (tx, id) => tx.run(sql`delete from messages where id = ${id}`);
