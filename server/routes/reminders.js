import { input, listOf, paging } from '../http/schemas.js';
import { listUnsentReminders } from '../queries/reminders.js';
import { reminder } from './shapes/appointment.js';

export const routes = [
  {
    method: 'GET',
    url: '/reminders',
    summary: 'The reminders yet to be sent, soonest first',
    roles: ['patient'],
    query: input({}, paging),
    response: listOf(reminder),
    handle: ({ database, clock }, { caller, query }) =>
      listUnsentReminders(database, caller.id, query, clock.now()),
  },
];
