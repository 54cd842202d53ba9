import { Problem } from '../../../rules/Problem.js';
import { settleCharge } from './settleCharge.js';

/**
 * Gives a new charge its `payUrl`, or pays it if the wallet covers it all. Safe to repeat. If the
 * processor is down the charge stays open, and the refusal's `details` say what is waiting.
 */
export const startPayment = async (context, chargeId, details) => {
  const charge = await settleCharge(context, chargeId);
  if (charge.status === 'pending' && !charge.payUrl)
    throw new Problem('payments_unavailable', details);
  return charge;
};
