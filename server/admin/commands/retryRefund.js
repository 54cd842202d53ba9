import { retryRefund } from '../../operations/payments/retryRefund.js';
import { withId } from '../operands.js';
import { plainRupees } from '../plainRupees.js';

export const command = {
  name: 'retry-refund',
  operands: ['REFUND_ID'],
  summary: 'Queue a failed refund again. `check` lists the ids.',
  run: async (context, [typed]) => {
    const { amountPaise } = await withId(typed, 'a refund', id => retryRefund(context, id));
    context.console.log(`₹${plainRupees(amountPaise)} is queued. A running server will send it.`);
    return 0;
  },
};
