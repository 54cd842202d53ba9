import { REFUND_PATIENCE } from '../../../rules/payments.js';
import { after } from '../../../rules/time.js';
import { insertRefund } from '../../queries/refunds.js';

/** The fields of a refund that the job has yet to send. */
export const unsent = at => ({
  status: 'requested',
  processorRefundId: null,
  attempts: 0,
  nextAttemptAt: at,
  giveUpAt: after(at, REFUND_PATIENCE),
  endedAt: null,
});

/** Queues captured money to go back through the processor. Gives nothing if it already was. */
export const requestRefund = (tx, chargeId, amountPaise, at) =>
  insertRefund(tx, {
    chargeId,
    amountPaise,
    destination: 'processor',
    createdAt: at,
    ...unsent(at),
  });
