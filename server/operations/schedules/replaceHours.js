import { found, Problem } from '../../../rules/Problem.js';
import { faultInHours } from '../../../rules/schedules.js';
import { deleteHours, findOwner, insertHours, lockSchedule } from '../../queries/schedules.js';
import { assertOffers } from './ownerFor.js';
import { refreshOrRefuse } from './refreshSlots.js';

export const storeHours = async (tx, owner, sessions) => {
  const hours = sessions.map(session => ({ ...session, seats: session.seats ?? 1 }));
  for (const session of hours) assertOffers(owner, session);
  const fault = faultInHours(hours);
  if (fault) throw new Problem(fault);

  await deleteHours(tx, owner.ownerId);
  await insertHours(tx, owner, hours);
};

/** Sets an owner's weekly hours and makes their slots, unless a booking is in the way. */
export const replaceHours = async (tx, { ownerId }, hours, now) => {
  const owner = found(await findOwner(tx, ownerId));
  await lockSchedule(tx, owner);
  await storeHours(tx, owner, hours);
  await refreshOrRefuse(tx, owner, now);
};
