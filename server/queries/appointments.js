import { assignments, rowValues, sql } from '../database/sql.js';

export const findAppointment = (db, id) => db.one(sql`select * from appointments where id = ${id}`);

export const lockAppointmentRow = (tx, id) =>
  tx.one(sql`select * from appointments where id = ${id} for no key update`);

export const updateAppointment = (tx, id, changes) =>
  tx.one(sql`update appointments set ${assignments(changes)} where id = ${id} returning *`);

export const insertAppointmentEvent = (tx, { by, ...event }) =>
  tx.run(sql`
    insert into appointment_events ${rowValues({ ...event, byRole: by.role, byUserId: by.id })}`);

export const deleteOpenTasks = (tx, appointmentId) =>
  tx.run(
    sql`delete from concierge_tasks where appointment_id = ${appointmentId} and status <> 'done'`
  );
