import { after, before, MINUTE, msUntil } from './time.js';

export const TELE_MODES = ['video', 'audio'];
export const EMERGENCY_NUMBER = '112';

/** How long a slot is kept for a patient who has yet to pay. */
const HOLD_LIFETIME = 10 * MINUTE;

export const ROOM = { opensBefore: 10 * MINUTE, closesAfter: 60 * MINUTE };

export const AVAILABLE_NOW = {
  lifetime: 30 * MINUTE,
  slotLength: 15 * MINUTE,
  joinWithin: 10 * MINUTE,
};

/** A hold never outlasts its slot. */
export const holdExpiry = ({ endsAt }, now) =>
  after(now, Math.min(HOLD_LIFETIME, msUntil(endsAt, now)));

export const roomOpensAt = ({ start }) => before(start, ROOM.opensBefore);

export const roomClosesAt = ({ start }) => after(start, ROOM.closesAfter);

/** 'early', 'open' or 'closed'. Anything but a teleconsult that is still to be held is closed. */
export const roomState = (appointment, now) => {
  const isAhead =
    appointment.kind === 'tele' && ['booked', 'confirmed'].includes(appointment.status);
  if (!isAhead || msUntil(roomClosesAt(appointment), now) < 0) return 'closed';
  return msUntil(roomOpensAt(appointment), now) > 0 ? 'early' : 'open';
};

export const isAvailableNow = ({ availableUntil }, now) =>
  Boolean(availableUntil) && msUntil(availableUntil, now) > 0;

/** A "Consult now" whose doctor has not come, which the patient may then cancel for a refund. */
export const isDoctorOverdue = ({ instant, doctorJoinedAt, createdAt }, now) =>
  Boolean(instant) &&
  !doctorJoinedAt &&
  msUntil(after(createdAt, AVAILABLE_NOW.joinWithin), now) <= 0;
