import { found, Problem } from '../../../rules/Problem.js';
import { modesOf } from '../../../rules/schedules.js';
import { findOwner, lockSchedule } from '../../queries/schedules.js';

const runs = (caller, { ownerId, partnerId }) =>
  caller.role === 'doctor' ? ownerId === caller.doctorId : partnerId === caller.partnerId;

/** A doctor runs their own schedule; staff run their lab's, or those of their doctors. */
export const ownerFor = async (db, caller, ownerId) => {
  const owner = found(await findOwner(db, ownerId));
  return found(runs(caller, owner) && owner);
};

export const lockOwnerFor = async (tx, caller, ownerId) => {
  const owner = await ownerFor(tx, caller, ownerId);
  await lockSchedule(tx, owner);
  return owner;
};

export const assertOffers = (owner, { mode }) => {
  const modes = modesOf(owner);
  if (!modes.includes(mode)) throw new Problem('mode_not_offered', { modes });
};
