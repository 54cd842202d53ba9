/** Records that staff attached to an appointment. */
import { sql } from '../database/sql.js';
import { ownedBy } from './appointmentViews.js';
import { wasSentBy } from './recordAccess.js';
import { recordsOpenTo } from './records.js';

export const findVisitFor = (db, staff, id) =>
  db.one(sql`
    select a.id, a.user_id, a.member_id, a.status from appointments a
    where a.id = ${id} and ${ownedBy(staff)}`);

export const countDocuments = (db, appointmentId) =>
  db.value(sql`select count(*) from records where appointment_id = ${appointmentId}`);

export const listSentDocuments = (db, staff, appointmentId, now) =>
  db.all(sql`
    ${recordsOpenTo(staff, now)} and r.appointment_id = ${appointmentId} and ${wasSentBy(staff)}
    order by r.id desc`);

export const findSentDocument = (db, staff, id) =>
  db.one(sql`select r.owner_id from records r where r.id = ${id} and ${wasSentBy(staff)}`);
