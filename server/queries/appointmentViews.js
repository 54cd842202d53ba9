import { CONCIERGE_TASK_TYPES } from '../../rules/appointments.js';
import { batched } from '../database/batched.js';
import { sql, when } from '../database/sql.js';
import { refundsOf } from './refunds.js';

const OWN = {
  patient: ({ id }) => sql`a.user_id = ${id}`,
  doctor: ({ doctorId }) => sql`a.doctor_id = ${doctorId}`,
  partner: ({ partnerId }) => sql`a.partner_id = ${partnerId}`,
  concierge: ({ id }) =>
    sql`exists (select from concierge_tasks where appointment_id = a.id and agent_id = ${id})`,
};

/** The condition that the appointment `a` is the caller's own. */
export const ownedBy = caller => OWN[caller.role](caller);

const object = select => sql`(select to_json(part) from (${select}) part)`;
const list = select => sql`(select coalesce(json_agg(part), '[]') from (${select}) part)`;

const LAB_TEST = object(
  sql`select name, kind, preparation from lab_tests where id = a.lab_test_id`
);

const PATIENT_PARTS = sql`,
  (select payment_id from charges where id = a.charge_id) as payment_id,
  ${list(sql`
    select id, appointment_id as "appointmentId", send_at as "sendAt", sent from reminders
    where appointment_id = a.id order by send_at`)} as reminders,
  ${refundsOf(sql`a.charge_id`)} as refunds,
  ${list(sql`
    select id, type, created_at as "createdAt" from records
    where appointment_id = a.id order by created_at`)} as documents`;

/** Only the patient and the doctor learn why the patient came. A concierge learns nothing medical. */
export const selectAppointmentsFor = caller => {
  const isConfidant = caller.role === 'patient' || caller.role === 'doctor';
  return sql`
    select a.id, a.user_id, a.member_id, a.kind, a.mode, a.slot_id, a.start, a.ends_at, a.doctor_id,
      a.lab_test_id, a.partner_id, a.listed_paise, a.price_paise, a.cashback_paise, a.status,
      a.instant, a.doctor_joined_at, a.patient_joined_at, a.created_at,
      ${when(isConfidant, sql`a.reason, a.call_room,`)}
      ${object(sql`
        select name, relation, dob, sex, phone ${when(caller.role !== 'concierge', sql`, allergies`)}
        from members where id = a.member_id`)} as member,
      ${object(sql`select name, phone from users where id = a.user_id`)} as contact,
      ${object(sql`
        select name, specialty, registration_no as "registrationNo"
        from doctors where id = a.doctor_id`)} as doctor,
      ${when(caller.role !== 'concierge', sql`${LAB_TEST} as lab_test,`)}
      ${object(sql`
        select type, name, address, locality, phone, lat, lon
        from partners where id = a.partner_id`)} as partner,
      ${list(sql`
        select id, status, by_role as "byRole", reason, at, previous_start as "previousStart"
        from appointment_events where appointment_id = a.id order by id`)} as events,
      ${list(sql`
        select id, type, status, agent_id as "agentId", done_at as "doneAt",
          (select name from users where id = agent_id) as "agentName"
        from concierge_tasks where appointment_id = a.id
        order by array_position(${CONCIERGE_TASK_TYPES}::text[], type)`)} as tasks
      ${when(caller.role === 'patient', PATIENT_PARTS)}
    from appointments a where ${ownedBy(caller)}`;
};

/** One of the caller's own appointments, with as much about it as their role may see. */
export const findAppointmentView = (db, caller, id) =>
  db.one(sql`${selectAppointmentsFor(caller)} and a.id = ${id}`);

const listPatientViews = batched(
  { id: 'uuid', userId: 'uuid' },
  ({ id, userId }) =>
    sql`${selectAppointmentsFor({ role: 'patient', id: userId })} and a.id = ${id}`
);

/** The same for a patient, where many ask at once. */
export const findPatientView = async (db, ids) => (await listPatientViews(db, ids))[0];

export const isOwnAppointment = (db, caller, id) =>
  db.value(sql`select true from appointments a where a.id = ${id} and ${ownedBy(caller)}`);
