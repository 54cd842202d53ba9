import { Problem } from '../../../rules/Problem.js';
import { settleCharge } from './settleCharge.js';

/** Gives a new charge its `payUrl`, or pays it if the wallet covers it all. Safe to repeat. */
export const startPayment = async (context, chargeId) => {
  const charge = await settleCharge(context, chargeId);
  if (charge.status === 'pending' && !charge.payUrl) throw new Problem('payments_unavailable');
  return charge;
};
