import { LATE_PAYMENT_WATCH, processorShare } from '../../../rules/payments.js';
import { findCharge, updateCharge } from '../../queries/charges.js';
import { lapseCharge, takePayment } from './chargeOutcomes.js';
import { linkOf, withdrawLink } from './links.js';

const UNPAID = { paidPaise: 0 };

/** The charge's link, which is withdrawn if the charge has lapsed. */
const askProcessor = async (context, charge) => {
  try {
    const link = (await linkOf(context, charge)) ?? UNPAID;
    return charge.status === 'lapsed' && link.isOpen ? await withdrawLink(context, link) : link;
  } catch (err) {
    context.log.warn({ err, chargeId: charge.id }, 'The processor did not answer');
    return { isUnknown: true };
  }
};

/** A capture of the wrong amount buys nothing, and goes back once the charge has lapsed. */
const settlePending = async (context, charge, { capture, paidPaise }) => {
  const isPaid = paidPaise === processorShare(charge) && paidPaise === (capture?.amountPaise ?? 0);
  if (isPaid) await takePayment(context, charge, capture);
  else if (context.clock.now() >= charge.expiresAt) await lapseCharge(context, charge);
};

/** The watch for late money ends only on the processor's word that none came. */
const settleLapsed = async (context, charge, { capture, isUnknown }) => {
  const isOver = !isUnknown && context.clock.now() - charge.expiresAt >= LATE_PAYMENT_WATCH;
  if (capture) await takePayment(context, charge, capture);
  else if (isOver) await updateCharge(context.database, charge.id, { nextCheckAt: null });
};

/**
 * Brings a charge into line with the processor's word and the clock, and gives it as it then is.
 * The webhook, the return page, the app's refresh and the sweep all come here, in any order.
 */
export const settleCharge = async (context, chargeId) => {
  const charge = await findCharge(context.database, chargeId);
  if (charge.status === 'paid' || charge.paymentId) return charge;

  const link = processorShare(charge) > 0 ? await askProcessor(context, charge) : UNPAID;
  await (charge.status === 'pending' ? settlePending : settleLapsed)(context, charge, link);
  return findCharge(context.database, chargeId);
};
