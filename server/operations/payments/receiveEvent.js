import { processorShare } from '../../../rules/payments.js';
import { Problem } from '../../../rules/Problem.js';
import { findChargeByLink } from '../../queries/charges.js';
import { findAwaitedRefund } from '../../queries/refunds.js';
import { sendRefund } from './sendRefund.js';
import { settleCharge } from './settleCharge.js';

/**
 * Events repeat and come in any order, so one only says which link or refund to ask about. If the
 * asking fails, a job will do it: Razorpay switches off a webhook that keeps answering with errors.
 */
export const receiveEvent = async (context, rawBody, signature) => {
  const { database, payments, log } = context;
  const event = payments.readEvent(rawBody, signature);
  if (!event) throw new Problem('bad_signature');
  const { linkId, paidPaise, refundId } = event;

  const charge = linkId && (await findChargeByLink(database, linkId));
  if (charge) {
    if (paidPaise && paidPaise !== processorShare(charge)) throw new Problem('wrong_amount');
    await settleCharge(context, charge.id);
  }

  const refund = refundId && (await findAwaitedRefund(database, refundId));
  if (refund) {
    await sendRefund(context, refund).catch(err =>
      log.warn({ err, refundId: refund.id }, 'The processor did not answer')
    );
  }
};
