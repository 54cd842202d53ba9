import { isDoctorOverdue, ROOM } from './teleconsults.js';
import { before, HOUR, msUntil } from './time.js';

export const APPOINTMENT_KINDS = ['doctor', 'lab', 'tele'];
export const APPOINTMENT_STATUSES = ['booked', 'confirmed', 'completed', 'cancelled', 'no_show'];
export const CONCIERGE_TASK_TYPES = ['registration', 'documentation', 'bill_payment'];

export const MAX_UNPAID_APPOINTMENTS = 10;
export const CHANGE_NOTICE = 2 * HOUR;
/** Doctors run late, so any appointment stays upcoming for as long as a call's room stays open. */
export const RUNNING_LATE = ROOM.closesAfter;

const REMINDER_LEADS = [24 * HOUR, HOUR];

export const isOpen = ({ status }) => status === 'booked' || status === 'confirmed';

export const fellThrough = ({ status }) => status === 'cancelled' || status === 'no_show';

export const hasStarted = ({ start }, now) => msUntil(start, now) <= 0;

export const isUpcoming = (appointment, now) =>
  isOpen(appointment) && msUntil(appointment.start, now) >= -RUNNING_LATE;

export const reminderTimes = (start, now) =>
  REMINDER_LEADS.map(lead => before(start, lead)).filter(sendAt => msUntil(sendAt, now) > 0);

export const lastChangeAt = ({ start }) => before(start, CHANGE_NOTICE);

/** Whether there is still time for the patient to cancel or reschedule. */
export const canChange = (appointment, now) => msUntil(lastChangeAt(appointment), now) >= 0;

const refusalOfCancel = (appointment, role, now) => {
  if (role !== 'patient') return undefined;
  if (!appointment.instant) return canChange(appointment, now) ? undefined : 'too_late_to_change';
  if (appointment.doctorJoinedAt) return 'consultation_begun';
  return isDoctorOverdue(appointment, now) ? undefined : 'doctor_on_the_way';
};

const refusalOfCompletion = ({ kind, doctorJoinedAt }) =>
  kind === 'tele' && !doctorJoinedAt ? 'doctor_not_joined' : undefined;

const refusalOfNoShow = (appointment, role, now) => {
  if (!hasStarted(appointment, now)) return 'visit_not_started';
  return appointment.patientJoinedAt ? 'patient_joined' : refusalOfCompletion(appointment);
};

const STAFF = ['partner', 'doctor'];
const MOVES = {
  booked: { from: [], roles: ['patient', ...STAFF] },
  confirmed: { from: ['booked'], roles: STAFF },
  completed: { from: ['confirmed'], roles: STAFF, refusal: refusalOfCompletion },
  no_show: { from: ['confirmed'], roles: STAFF, refusal: refusalOfNoShow },
  cancelled: {
    from: ['booked', 'confirmed'],
    roles: ['patient', 'system', ...STAFF],
    refusal: refusalOfCancel,
  },
};

/** The problem code that stops a role from moving an appointment to a status, if any does. */
export const refusalOfMove = (appointment, status, role, now) => {
  const { from, roles, refusal } = MOVES[status];
  if (!roles.includes(role)) return 'wrong_role';
  if (from.includes(appointment.status)) return refusal?.(appointment, role, now);
  return appointment.status === 'booked' ? 'confirm_first' : 'appointment_moved_on';
};

export const refusalOfReschedule = (appointment, now) => {
  if (!isOpen(appointment)) return 'appointment_moved_on';
  return canChange(appointment, now) ? undefined : 'too_late_to_change';
};
