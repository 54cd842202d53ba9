import { boolean, input, instant, nullable, output } from '../http/schemas.js';
import { setAvailability } from '../operations/teleconsults/availableNow.js';
import { findAvailability } from '../queries/availability.js';

const availability = output({
  teleEnabled: boolean,
  availableUntil: nullable(instant),
  availableNow: boolean,
});

export const routes = [
  {
    method: 'GET',
    url: '/me/availability',
    summary:
      'The doctor’s "Available now" switch, and whether patients are offered them at this moment',
    roles: ['doctor'],
    response: availability,
    handle: ({ database, clock }, { caller }) =>
      findAvailability(database, caller.doctorId, clock.now()),
  },
  {
    method: 'PUT',
    url: '/me/availability',
    summary: 'Switch "Available now" on for 30 minutes, or off',
    roles: ['doctor'],
    body: input({ available: boolean }),
    response: availability,
    handle: (context, { caller, body }) => setAvailability(context, caller, body),
  },
];
