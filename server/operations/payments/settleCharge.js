import { processorShare } from '../../../rules/payments.js';
import { findCharge } from '../../queries/charges.js';
import { lapseCharge, takePayment } from './chargeOutcomes.js';
import { linkOf, withdrawLink } from './links.js';

/** Nothing if the processor does not answer: the sweep will ask again. */
const askProcessor = async (context, charge) => {
  try {
    const link = await linkOf(context, charge);
    return charge.status === 'lapsed' && link?.isOpen ? await withdrawLink(context, link) : link;
  } catch (err) {
    context.log.warn({ err, chargeId: charge.id }, 'The processor did not answer');
    return undefined;
  }
};

/**
 * Brings a charge into line with the processor's word and the clock, and gives it as it then is.
 * The webhook, the return page, the app's refresh and the sweep all come here, in any order and at
 * once. A capture of the wrong amount buys nothing, and goes back once the charge has lapsed.
 */
export const settleCharge = async (context, chargeId) => {
  const { database, clock } = context;
  const charge = await findCharge(database, chargeId);
  if (charge.status === 'paid' || charge.paymentId) return charge;

  const duePaise = processorShare(charge);
  const { capture, paidPaise = 0 } = (duePaise > 0 && (await askProcessor(context, charge))) || {};
  const isPaid = paidPaise === duePaise && (capture?.amountPaise ?? 0) === duePaise;

  if (charge.status === 'lapsed' ? capture : isPaid) {
    await takePayment(context, charge, capture);
  } else if (charge.status === 'pending' && clock.now() >= charge.expiresAt) {
    await lapseCharge(context, charge);
  }
  return findCharge(database, chargeId);
};
