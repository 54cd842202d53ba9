import { Problem } from '../../../rules/Problem.js';
import { AVAILABLE_NOW, isAvailableNow } from '../../../rules/teleconsults.js';
import { after } from '../../../rules/time.js';
import {
  findAvailability,
  findTeleDoctor,
  makeWayAt,
  setAvailableUntil,
} from '../../queries/availability.js';
import { lockSchedule } from '../../queries/schedules.js';
import { deleteFreeSlots, insertSlot } from '../../queries/scheduleSlots.js';
import { refreshSlots } from '../schedules/refreshSlots.js';

const scheduleOf = doctorId => ({ ownerType: 'doctor', ownerId: doctorId });

/** Switching it on again starts its time afresh. */
export const setAvailability = async ({ database, clock }, { doctorId }, { available }) => {
  const now = clock.now();
  if (available && !(await findTeleDoctor(database, doctorId))) throw new Problem('no_tele_fee');

  await setAvailableUntil(
    database,
    doctorId,
    available ? after(now, AVAILABLE_NOW.lifetime) : null
  );
  return findAvailability(database, doctorId, now);
};

/** Makes and claims a slot that starts at once, in place of any free ones that it overlaps. */
export const claimInstantSlot = async (tx, doctorId, at) => {
  const doctor = await findTeleDoctor(tx, doctorId);
  if (!doctor || !isAvailableNow(doctor, at)) throw new Problem('doctor_not_available');

  await lockSchedule(tx, scheduleOf(doctorId));
  await makeWayAt(tx, doctorId, at);
  const slot = {
    ...scheduleOf(doctorId),
    start: at,
    endsAt: after(at, AVAILABLE_NOW.slotLength),
    mode: 'video',
  };
  const id = await insertSlot(tx, { ...slot, booked: true, oneOff: true });
  if (!id) throw new Problem('doctor_not_available');
  return { ...slot, id };
};

/** Removes such a slot once freed, and brings back those that made way for it. */
export const dropInstantSlot = async (tx, { doctorId, slotId }, at) => {
  await lockSchedule(tx, scheduleOf(doctorId));
  await deleteFreeSlots(tx, [slotId]);
  await refreshSlots(tx, scheduleOf(doctorId), at);
};
