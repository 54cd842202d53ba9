import { findPayer } from '../../queries/refunds.js';
import { notify } from '../notices/notify.js';

/** A notice about a charge's money, which leads to the order or appointment that it was for. */
export const tellPayer = async (tx, kind, { chargeId, amountPaise }, at) => {
  const { userId, cause } = await findPayer(tx, chargeId);
  await notify(tx, { userId, kind, details: { amountPaise, ...cause }, at });
};
