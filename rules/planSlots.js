/** Works out which slots an owner's weekly hours and leave call for, given those that exist. */
import { isOnLeave, modesServing, sessionsOn, timesIn } from './schedules.js';
import { after, indiaInstant, MINUTE, weekdayOf } from './time.js';

// This runs for every pair in a day, and comparing Dates themselves is many times slower.
const overlap = (a, b) =>
  a.start.getTime() < b.endsAt.getTime() && b.start.getTime() < a.endsAt.getTime();
const startTogether = (a, b) => a.start.getTime() === b.start.getTime();
const areAlike = (a, b) => startTogether(a, b) && +a.endsAt === +b.endsAt && a.mode === b.mode;
const isPlain = ({ booked, blocked, oneOff }) => !booked && !blocked && !oneOff;

const sessionOn = (date, session) => ({
  ...session,
  start: indiaInstant(date, session.fromMinute),
  endsAt: indiaInstant(date, session.toMinute),
});

const timesOf = ({ start, fromMinute, toMinute, minutes, mode, seats }) =>
  Array.from({ length: timesIn({ fromMinute, toMinute, minutes }) }, (_, i) => ({
    start: after(start, i * minutes * MINUTE),
    endsAt: after(start, (i + 1) * minutes * MINUTE),
    mode,
    seats,
  }));

/** A lab's one-off slot is a seat more. A doctor's takes the place of whatever it overlaps. */
const seatsLeft = (time, neighbours) => {
  if (neighbours.some(slot => slot.blocked)) return 0;
  const takesSeat = slot => (slot.oneOff ? slot.mode !== 'lab' : slot.booked);
  return Math.max(0, time.seats - neighbours.filter(takesSeat).length);
};

/** The free seats at one time: those that exist, then new ones under unused numbers. */
const seatsAt = (time, slots) => {
  const neighbours = slots.filter(slot => overlap(slot, time));
  const count = seatsLeft(time, neighbours);
  const seats = neighbours.filter(slot => isPlain(slot) && areAlike(slot, time)).slice(0, count);
  const standing = neighbours.filter(slot => !isPlain(slot) && startTogether(slot, time));
  const used = new Set([...seats, ...standing].map(slot => slot.seat));

  const { start, endsAt, mode } = time;
  for (let seat = 1; seats.length < count; seat += 1) {
    if (!used.has(seat)) seats.push({ start, endsAt, mode, seat });
  }
  return seats;
};

/** A booking stands while a session of its mode has room for it, even if the slot length changed. */
const strandedAmong = (bookings, sessions) =>
  bookings.filter((slot, i) => {
    const ahead = bookings.slice(0, i).filter(other => startTogether(other, slot)).length;
    const holdsIt = ({ start, endsAt, mode, seats }) =>
      start <= slot.start &&
      slot.endsAt <= endsAt &&
      modesServing(slot.mode).includes(mode) &&
      ahead < seats;
    return !sessions.some(holdsIt);
  });

/**
 * For one date and its `slots`: the slots to `add`, the free ones to `remove`, and the booked ones
 * that are `stranded` outside the hours. Slots that have started are left as they are.
 */
export const planSlots = ({ hours, leaves, date, slots, now }) => {
  const coming = slots.filter(slot => slot.start > now);
  const bookings = coming.filter(slot => slot.booked);
  if (isOnLeave(leaves, date)) {
    const remove = coming.filter(slot => !slot.booked && !slot.blocked);
    return { add: [], remove, stranded: bookings };
  }

  const sessions = sessionsOn(hours, weekdayOf(date)).map(session => sessionOn(date, session));
  const times = sessions.flatMap(timesOf).filter(time => time.start > now);
  const wanted = times.flatMap(time => seatsAt(time, slots));
  const regularBookings = bookings.filter(slot => !slot.oneOff);
  return {
    add: wanted.filter(slot => !slot.id),
    remove: coming.filter(slot => isPlain(slot) && !wanted.includes(slot)),
    stranded: strandedAmong(regularBookings, sessions),
  };
};
