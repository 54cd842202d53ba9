import { findChargeByLink } from '../../queries/charges.js';
import { isRefunded } from '../../queries/refunds.js';
import { settleCharge } from './settleCharge.js';

/** Settles the link that a customer has come back from, and gives what to tell them. */
export const receiveCustomer = async (context, query) => {
  const { database, payments } = context;
  const linkId = payments.readReturn(query);
  const charge = linkId && (await findChargeByLink(database, linkId));
  if (!charge) return { outcome: 'unknown' };

  const { id, language, purpose } = charge;
  if (!(await settleCharge(context, id)).paymentId) return { outcome: 'confirming', language };
  return { outcome: (await isRefunded(database, id)) ? 'refunded' : purpose, language };
};
