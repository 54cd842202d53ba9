import { findCharge } from '../../queries/charges.js';
import { updateRefund } from '../../queries/refunds.js';
import { tellPayer } from './tellPayer.js';

const ENDINGS = { processed: 'refund_processed', failed: 'refund_failed' };

/** A refusal is for the time being, as with a low balance, or because the money has already gone. */
const askForRefund = async ({ database, payments, clock }, refund) => {
  const { id, chargeId, amountPaise, round, giveUpAt } = refund;
  const { paymentId } = await findCharge(database, chargeId);
  try {
    return await payments.refund({ paymentId, amountPaise, key: `${id}-${round}` });
  } catch (error) {
    if (!error.isRefusal) throw error;
    const made = (await payments.listRefunds(paymentId)).find(
      each => each.amountPaise === amountPaise && each.status !== 'failed'
    );
    if (!made && clock.now() < giveUpAt) throw error;
    return made ?? { status: 'failed' };
  }
};

/** Sends a requested refund, or asks how it went. Every try of a round carries the same key. */
export const sendRefund = async (context, refund) => {
  const { database, payments, clock } = context;
  const { id: processorRefundId, status } = await (refund.processorRefundId
    ? payments.fetchRefund(refund.processorRefundId)
    : askForRefund(context, refund));

  await database.transaction(async tx => {
    const ending = status in ENDINGS && { status, endedAt: clock.now() };
    const changed = await updateRefund(tx, refund, { processorRefundId, ...ending });
    if (changed && ending) await tellPayer(tx, ENDINGS[status], refund, ending.endedAt);
  });
};
