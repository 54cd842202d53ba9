import { hasStarted } from '../../../rules/appointments.js';
import { found, Problem } from '../../../rules/Problem.js';
import { findSlotTime, takeSeat } from '../../queries/slotClaims.js';

/** Marks a slot taken and gives it. At a lab that is any free seat at the same time. */
export const claimSlot = async (tx, slotId, at) => {
  const slot = await takeSeat(tx, slotId, at);
  if (slot) return slot;

  const asked = found(await findSlotTime(tx, slotId));
  throw new Problem(hasStarted(asked, at) ? 'slot_started' : 'slot_taken');
};
