import { ROLES } from '../../rules/accounts.js';
import { SCHEDULING_ROLES, SLOT_MODES } from '../../rules/schedules.js';
import {
  arrayOf,
  boolean,
  date,
  done,
  input,
  instant,
  integer,
  listOf,
  oneOf,
  output,
} from '../http/schemas.js';
import { addSlot, blockTime, removeOneOff } from '../operations/schedules/changeSlots.js';
import { freeDays, freeSlotsOn } from '../operations/schedules/findFreeSlots.js';
import { minutes, mode, owner, slot } from './shapes/schedule.js';

const wantedMode = { mode: oneOf([...SLOT_MODES, 'tele']) };

export const routes = [
  {
    method: 'GET',
    url: '/slots',
    summary: 'Free slots on one India-time day, earliest first, each time once',
    roles: ROLES,
    query: input({ ...owner, date }, wantedMode),
    response: listOf(slot),
    handle: async (context, { query }) => ({
      items: await freeSlotsOn(context, query, query.date),
      next: null,
    }),
  },
  {
    method: 'GET',
    url: '/slots/days',
    summary: 'How many times are free on each day ahead, with the slots of the first free day',
    roles: ROLES,
    query: input(owner, wantedMode),
    response: listOf(output({ date, free: integer, total: integer }), {
      firstSlots: arrayOf(slot),
    }),
    handle: (context, { query }) => freeDays(context, query),
  },
  {
    method: 'POST',
    url: '/slots',
    summary: 'Add a one-off slot',
    roles: SCHEDULING_ROLES,
    body: input({ ...owner, start: instant, minutes, mode }),
    status: 201,
    response: slot,
    handle: (context, { caller, body }) => addSlot(context, caller, body),
  },
  {
    method: 'PATCH',
    url: '/slots/:id',
    summary: "Block or reopen every seat at this slot's time; bookings stand",
    roles: SCHEDULING_ROLES,
    body: input({ blocked: boolean }),
    response: done,
    handle: (context, { caller, params, body }) =>
      blockTime(context, caller, params.id, body.blocked),
  },
  {
    method: 'DELETE',
    url: '/slots/:id',
    summary: "Remove the free one-off seats at this slot's time",
    roles: SCHEDULING_ROLES,
    response: done,
    handle: (context, { caller, params }) => removeOneOff(context, caller, params.id),
  },
];
