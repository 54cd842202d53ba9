import { ROLES } from '../../rules/accounts.js';
import { APPOINTMENT_KINDS, APPOINTMENT_STATUSES } from '../../rules/appointments.js';
import { MAX_PRICE_PAISE } from '../../rules/pricing.js';
import { found } from '../../rules/Problem.js';
import {
  date,
  id,
  input,
  instant,
  integer,
  listOf,
  nullable,
  oneOf,
  output,
  paging,
  reason,
  searchText,
  string,
  whole,
} from '../http/schemas.js';
import { bookAppointment } from '../operations/appointments/bookAppointment.js';
import { moveOwnAppointment } from '../operations/appointments/moveAppointment.js';
import { rescheduleAppointment } from '../operations/appointments/rescheduleAppointment.js';
import { countAppointments, listAppointments } from '../queries/appointmentLists.js';
import { findAppointmentView } from '../queries/appointmentViews.js';
import { appointment, appointmentStatus } from './shapes/appointment.js';

const PARTIES = ['patient', 'doctor', 'partner'];
const paise = whole(0, MAX_PRICE_PAISE);
const filters = {
  when: oneOf(['upcoming', 'past', 'open']),
  status: { ...string, pattern: `^((${APPOINTMENT_STATUSES.join('|')})(,|$)){1,5}$` },
  q: searchText,
  date,
  kind: oneOf(APPOINTMENT_KINDS),
  memberId: id,
  doctorId: id,
};

export const routes = [
  {
    method: 'POST',
    url: '/appointments',
    summary: 'Book a doctor in person or a lab; a price or cash back that is sent must still hold',
    roles: ['patient'],
    body: input(
      { slotId: id, memberId: id },
      { labTestId: nullable(id), pricePaise: paise, cashbackPaise: paise }
    ),
    status: 201,
    response: appointment,
    handle: (context, { caller, body }) => bookAppointment(context, caller, body),
  },
  {
    method: 'GET',
    url: '/appointments',
    summary:
      'The caller’s own appointments: open ones or a day’s soonest first, others latest first',
    roles: PARTIES,
    query: input({}, { ...filters, ...paging }),
    response: listOf(appointment, {
      counts: output({ new: integer, today: integer, upcoming: integer }),
    }),
    handle: async ({ database, clock }, { caller, query }) => {
      const [page, counts] = await Promise.all([
        listAppointments(database, caller, query, clock.now()),
        caller.role === 'patient' ? undefined : countAppointments(database, caller, clock.now()),
      ]);
      return { ...page, counts };
    },
  },
  {
    method: 'GET',
    url: '/appointments/:id',
    summary: 'One appointment, with as much as the caller’s role may see',
    roles: ROLES,
    response: appointment,
    handle: async ({ database }, { caller, params }) =>
      found(await findAppointmentView(database, caller, params.id)),
  },
  {
    method: 'POST',
    url: '/appointments/:id/status',
    summary: 'Confirm, complete, cancel or mark a no-show; a start that is sent must still hold',
    roles: PARTIES,
    body: input({ status: appointmentStatus }, { reason, start: instant }),
    response: appointment,
    handle: (context, { caller, params, body }) =>
      moveOwnAppointment(context, caller, params.id, body),
  },
  {
    method: 'POST',
    url: '/appointments/:id/reschedule',
    summary: 'Move an appointment to another slot of the same doctor or lab',
    roles: ['patient'],
    body: input({ slotId: id }),
    response: appointment,
    handle: (context, { caller, params, body }) =>
      rescheduleAppointment(context, caller, params.id, body),
  },
];
