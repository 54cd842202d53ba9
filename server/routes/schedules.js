import { MAX_SESSIONS, SCHEDULING_ROLES } from '../../rules/schedules.js';
import { arrayOf, date, id, input, listOf, reason } from '../http/schemas.js';
import { addLeave, removeLeave, setHours } from '../operations/schedules/changeSchedule.js';
import { readSchedule, readTimes } from '../operations/schedules/readSchedule.js';
import { leaveDates, schedule, seats, session, time } from './shapes/schedule.js';

const hours = arrayOf(input(session, { seats }), { maxItems: MAX_SESSIONS });
const cancel = input({ appointmentIds: arrayOf(id), reason });

export const routes = [
  {
    method: 'GET',
    url: '/schedules/:ownerId',
    summary: 'The weekly hours, leave and seats by day of a doctor or a lab',
    roles: SCHEDULING_ROLES,
    response: schedule,
    handle: (context, { caller, params }) => readSchedule(context, caller, params.ownerId),
  },
  {
    method: 'GET',
    url: '/schedules/:ownerId/times',
    summary: 'Every time of one day, whether free, booked or blocked',
    roles: SCHEDULING_ROLES,
    query: input({ date }),
    response: listOf(time),
    handle: (context, { caller, params, query }) =>
      readTimes(context, caller, params.ownerId, query.date),
  },
  {
    method: 'PUT',
    url: '/schedules/:ownerId/hours',
    summary: 'Replace the weekly hours; a 409 lists the bookings that `cancel` must name',
    roles: SCHEDULING_ROLES,
    body: input({ hours }, { cancel }),
    response: schedule,
    handle: (context, { caller, params, body }) => setHours(context, caller, params.ownerId, body),
  },
  {
    method: 'POST',
    url: '/schedules/:ownerId/leaves',
    summary: 'Add leave; a 409 lists the bookings that `cancel` must name',
    roles: SCHEDULING_ROLES,
    body: input(leaveDates, { cancel }),
    status: 201,
    response: schedule,
    handle: (context, { caller, params, body }) => addLeave(context, caller, params.ownerId, body),
  },
  {
    method: 'DELETE',
    url: '/schedules/:ownerId/leaves/:id',
    summary: 'Remove leave, which brings its slots back',
    roles: SCHEDULING_ROLES,
    response: schedule,
    handle: (context, { caller, params }) =>
      removeLeave(context, caller, params.ownerId, params.id),
  },
];
