import { sumOf } from './pricing.js';
import { addDays, indiaDate } from './time.js';

export const SCHEDULING_ROLES = ['doctor', 'partner'];
export const OWNER_TYPES = ['doctor', 'lab'];
export const SLOT_MODES = ['in_person', 'video', 'audio', 'lab'];
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const MINUTES_A_DAY = 24 * 60;

/** How far ahead weekly hours become slots. */
export const DAYS_AHEAD = 30;
/** How far ahead staff can put leave or a one-off slot. */
const PLANNING_DAYS = 366;
export const SLOT_MINUTES = { min: 5, max: 240 };
export const MAX_SEATS = 50;
export const MAX_SESSIONS = 70;
export const MAX_SLOTS_A_DAY = 1000;

/** Today and the days ahead. */
export const openDates = now =>
  Array.from({ length: DAYS_AHEAD + 1 }, (_, days) => addDays(indiaDate(now), days));

export const lastPlannedDate = now => addDays(indiaDate(now), PLANNING_DAYS);

/** The modes of the slots that can be taken as `mode`: a video slot also serves an audio call. */
export const modesServing = mode =>
  ['audio', 'tele'].includes(mode) ? ['video', 'audio'] : [mode];

/** A doctor with no hospital or clinic gives teleconsults only. */
export const modesOf = ({ ownerType, partnerId }) => {
  if (ownerType === 'lab') return ['lab'];
  return partnerId ? ['in_person', 'video', 'audio'] : ['video', 'audio'];
};

export const isOnLeave = (leaves, date) =>
  leaves.some(({ firstDate, lastDate }) => firstDate <= date && date <= lastDate);

/** The problem code for leave that cannot be added to `leaves`, if any. */
export const faultInLeave = ({ firstDate, lastDate }, leaves, now) => {
  if (lastDate < firstDate || lastDate < indiaDate(now)) return 'bad_leave_dates';
  if (lastDate > lastPlannedDate(now)) return 'too_far_ahead';
  const overlaps = other => other.firstDate <= lastDate && firstDate <= other.lastDate;
  return leaves.some(overlaps) ? 'leave_overlaps' : null;
};

/** How many whole slots fit in a session, one after another. */
export const timesIn = ({ fromMinute, toMinute, minutes }) =>
  Math.floor((toMinute - fromMinute) / minutes);

export const sessionsOn = (hours, weekday) => hours.filter(each => each.weekday === weekday);

export const countSlots = hours => sumOf(hours, session => timesIn(session) * session.seats);

const clash = (a, b) =>
  a.weekday === b.weekday && a.fromMinute < b.toMinute && b.fromMinute < a.toMinute;

/**
 * The problem code for weekly hours that cannot be worked, if any. Hours are sessions of
 * `{ weekday, fromMinute, toMinute, minutes, mode, seats }`.
 */
export const faultInHours = hours => {
  if (hours.some(each => timesIn(each) < 1)) return 'session_too_short';
  if (hours.some(each => each.seats > 1 && each.mode !== 'lab')) return 'one_seat_a_doctor';
  if (hours.some((a, i) => hours.slice(0, i).some(b => clash(a, b)))) return 'hours_overlap';
  const isCrowded = weekday => countSlots(sessionsOn(hours, weekday)) > MAX_SLOTS_A_DAY;
  return WEEKDAYS.some(isCrowded) ? 'too_many_slots' : null;
};
