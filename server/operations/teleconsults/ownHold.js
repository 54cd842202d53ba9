import { found } from '../../../rules/Problem.js';
import { findHold } from '../../queries/holds.js';
import { lockUser } from '../../queries/users.js';
import { closeCharge } from '../payments/closeCharge.js';
import { settleCharge } from '../payments/settleCharge.js';
import { releaseHold } from './holdOutcomes.js';

/** Ends an unpaid hold before its time. The caller has locked its account. */
export const dropHold = async (tx, { chargeId }, at) => {
  await closeCharge(tx, chargeId, at);
  await releaseHold(tx, { id: chargeId }, at);
};

/** A hold, after asking the processor whether it has been paid. */
export const refreshHold = async (context, caller, id) => {
  const { chargeId } = found(await findHold(context.database, caller.id, id));
  await settleCharge(context, chargeId);
  return findHold(context.database, caller.id, id);
};

/** Gives the slot back, unless it turns out to be paid for. */
export const giveUpHold = async (context, caller, id) => {
  await refreshHold(context, caller, id);
  return context.database.transaction(async tx => {
    await lockUser(tx, caller.id);
    const hold = await findHold(tx, caller.id, id);
    if (hold.status === 'held') await dropHold(tx, hold, context.clock.now());
    return findHold(tx, caller.id, id);
  });
};
