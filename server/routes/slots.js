import { ROLES } from '../../rules/accounts.js';
import {
  MINUTES_A_DAY,
  modesServing,
  openDates,
  OWNER_TYPES,
  SLOT_MINUTES,
  SLOT_MODES,
} from '../../rules/schedules.js';
import { indiaInstant } from '../../rules/time.js';
import {
  boolean,
  date,
  done,
  id,
  input,
  instant,
  integer,
  listOf,
  oneOf,
  output,
  whole,
} from '../http/schemas.js';
import { addSlot, blockTime, removeOneOff } from '../operations/schedules/changeSlots.js';
import { countFreeTimes, listFreeSlots } from '../queries/freeSlots.js';

const STAFF = ['doctor', 'partner'];

const owner = { ownerType: oneOf(OWNER_TYPES), ownerId: id };
const mode = oneOf(SLOT_MODES);
const wantedMode = { mode: oneOf([...SLOT_MODES, 'tele']) };
const slot = output({ id, ...owner, start: instant, endsAt: instant, mode, booked: boolean });

/** The owner's slots on these days that have not started. */
const filterFor = (query, firstDate, lastDate, now) => ({
  ownerType: query.ownerType,
  ownerId: query.ownerId,
  modes: query.mode && modesServing(query.mode),
  from: new Date(Math.max(indiaInstant(firstDate), now.getTime() + 1)),
  until: indiaInstant(lastDate, MINUTES_A_DAY),
});

export const routes = [
  {
    method: 'GET',
    url: '/slots',
    summary: 'Free slots on one India-time day, earliest first, each time once',
    roles: ROLES,
    query: input({ ...owner, date }, wantedMode),
    response: listOf(slot),
    handle: async ({ database, clock }, { query }) => ({
      items: await listFreeSlots(database, filterFor(query, query.date, query.date, clock.now())),
      next: null,
    }),
  },
  {
    method: 'GET',
    url: '/slots/days',
    summary: 'How many times are free today and on each of the 30 days ahead',
    roles: ROLES,
    query: input(owner, wantedMode),
    response: listOf(output({ date, free: integer })),
    handle: async ({ database, clock }, { query }) => {
      const dates = openDates(clock.now());
      const filter = filterFor(query, dates[0], dates.at(-1), clock.now());
      const counts = await countFreeTimes(database, filter);
      const countOn = day => counts.find(count => count.date === day) ?? { date: day, free: 0 };
      return { items: dates.map(countOn), next: null };
    },
  },
  {
    method: 'POST',
    url: '/slots',
    summary: 'Add a one-off slot',
    roles: STAFF,
    body: input({
      ...owner,
      start: instant,
      minutes: whole(SLOT_MINUTES.min, SLOT_MINUTES.max),
      mode,
    }),
    status: 201,
    response: slot,
    handle: (context, { caller, body }) => addSlot(context, caller, body),
  },
  {
    method: 'PATCH',
    url: '/slots/:id',
    summary: "Block or reopen every seat at this slot's time; bookings stand",
    roles: STAFF,
    body: input({ blocked: boolean }),
    response: done,
    handle: (context, { caller, params, body }) =>
      blockTime(context, caller, params.id, body.blocked),
  },
  {
    method: 'DELETE',
    url: '/slots/:id',
    summary: "Remove the free one-off seats at this slot's time",
    roles: STAFF,
    response: done,
    handle: (context, { caller, params }) => removeOneOff(context, caller, params.id),
  },
];
