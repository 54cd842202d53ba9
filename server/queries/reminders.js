import { selectPage } from '../database/paging.js';
import { sql } from '../database/sql.js';

export const insertReminders = (tx, appointmentId, sendAts) =>
  tx.run(sql`
    insert into reminders (appointment_id, send_at)
    select ${appointmentId}, unnest(${sendAts}::timestamptz[])`);

export const deleteReminders = (tx, appointmentId) =>
  tx.run(sql`delete from reminders where appointment_id = ${appointmentId}`);

export const listUnsentReminders = (db, userId, page, now) =>
  selectPage(
    db,
    sql`
      select r.* from reminders r join appointments a on a.id = r.appointment_id
      where a.user_id = ${userId} and a.start > ${now} and not r.sent`,
    { by: { sendAt: sql`r.send_at`, id: sql`r.id` }, ...page }
  );

export const listAppointmentsToRemind = (db, now) =>
  db.all(
    sql`select distinct appointment_id as id from reminders where not sent and send_at <= ${now}`
  );

/** Nothing if someone else is changing the appointment or sending its reminder. */
export const claimAppointmentToRemind = (tx, id) =>
  tx.one(sql`select * from appointments where id = ${id} for no key update skip locked`);

/** Gives how many of an appointment's reminders were still due. */
export const markRemindersSent = (tx, appointmentId, now) =>
  tx.run(sql`
    update reminders set sent = true
    where appointment_id = ${appointmentId} and not sent and send_at <= ${now}`);
