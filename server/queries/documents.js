/** Records that staff attached to an appointment. */
import { sql } from '../database/sql.js';
import { wasSentBy } from './recordAccess.js';
import { recordsOpenTo } from './records.js';

const IS_OWN_VISIT = {
  doctor: ({ doctorId }) => sql`a.doctor_id = ${doctorId}`,
  partner: ({ partnerId }) => sql`a.partner_id = ${partnerId}`,
  concierge: ({ id }) =>
    sql`exists (select from concierge_tasks where appointment_id = a.id and agent_id = ${id})`,
};

export const findVisitFor = (db, staff, id) =>
  db.one(sql`
    select a.id, a.user_id, a.member_id, a.status from appointments a
    where a.id = ${id} and ${IS_OWN_VISIT[staff.role](staff)}`);

export const countDocuments = (db, appointmentId) =>
  db.value(sql`select count(*) from records where appointment_id = ${appointmentId}`);

export const listSentDocuments = (db, staff, appointmentId, now) =>
  db.all(sql`
    ${recordsOpenTo(staff, now)} and r.appointment_id = ${appointmentId} and ${wasSentBy(staff)}
    order by r.id desc`);

export const findSentDocument = (db, staff, id) =>
  db.one(sql`select r.owner_id from records r where r.id = ${id} and ${wasSentBy(staff)}`);
