import {
  MAX_SEATS,
  MINUTES_A_DAY,
  OWNER_TYPES,
  SLOT_MINUTES,
  SLOT_MODES,
} from '../../../rules/schedules.js';
import {
  arrayOf,
  boolean,
  date,
  id,
  instant,
  integer,
  oneOf,
  output,
  string,
  whole,
} from '../../http/schemas.js';

export const owner = { ownerType: oneOf(OWNER_TYPES), ownerId: id };
export const mode = oneOf(SLOT_MODES);
export const minutes = whole(SLOT_MINUTES.min, SLOT_MINUTES.max);
export const seats = whole(1, MAX_SEATS);
export const leaveDates = { firstDate: date, lastDate: date };

export const session = {
  weekday: whole(1, 7),
  fromMinute: whole(0, MINUTES_A_DAY),
  toMinute: whole(0, MINUTES_A_DAY),
  minutes,
  mode,
};

const span = { id, start: instant, endsAt: instant, mode };

export const slot = output({ ...span, ...owner, booked: boolean });

export const time = output({
  ...span,
  seats: integer,
  taken: integer,
  blocked: boolean,
  removable: boolean,
  patientNames: arrayOf(string),
});

export const schedule = output({
  ...owner,
  name: string,
  modes: arrayOf(mode),
  hours: arrayOf(output({ ...session, seats })),
  leaves: arrayOf(output({ id, ...leaveDates })),
  days: arrayOf(output({ date, free: integer, taken: integer })),
});
