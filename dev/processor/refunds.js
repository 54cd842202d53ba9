import { isDeepStrictEqual } from 'node:util';

import { sumOf } from '../../rules/pricing.js';
import { demand, demandOnly, known, newId } from './ledger.js';

/** Refunds, by Razorpay's documented rules. `firstStatus()` is what a new one starts as. */
export const createRefunds = (ledger, firstStatus) => {
  const get = id => known(ledger.refunds.find(refund => refund.id === id));

  const paymentWith = id =>
    known(ledger.links.flatMap(link => link.payments ?? []).find(each => each.payment_id === id));

  const of = paymentId => {
    const payment = paymentWith(paymentId);
    return ledger.refunds.filter(refund => refund.payment_id === payment.payment_id);
  };

  const refundablePaise = paymentId =>
    paymentWith(paymentId).amount -
    sumOf(of(paymentId), ({ status, amount }) => (status === 'failed' ? 0 : amount));

  const create = (paymentId, body, key = newId('unkeyed')) => {
    demandOnly(body, ['amount', 'receipt']);
    demand(/^[\w-]{10,}$/.test(key), 'The idempotency key must be 10 characters or more');
    const request = { ...body, payment_id: paymentId };

    const first = ledger.refundRequests[key];
    if (first) {
      demand(
        isDeepStrictEqual(first.request, request),
        'The key was used for another request',
        409
      );
      return get(first.id);
    }
    demand(body.amount <= refundablePaise(paymentId), 'The payment has been refunded already');

    const refund = { ...request, id: newId('rfnd'), status: firstStatus() };
    ledger.refunds.push(refund);
    ledger.refundRequests[key] = { id: refund.id, request };
    ledger.save();
    return refund;
  };

  return { get, of, create };
};
