import { reverseCashback } from '../../operations/wallet/reverseCashback.js';
import { withId } from '../operands.js';
import { plainRupees } from '../plainRupees.js';

export const command = {
  name: 'reverse-cashback',
  operands: ['APPOINTMENT_ID'],
  summary: 'Take back the cash back of a visit that did not happen. `cashback` lists the ids.',
  run: async (context, [typed]) => {
    const { amountPaise, isRepeat } = await withId(typed, 'a visit that earned cash back', id =>
      reverseCashback(context, id)
    );
    const outcome = isRepeat ? 'had already been' : 'has been';
    context.console.log(`₹${plainRupees(amountPaise)} ${outcome} taken back.`);
    return 0;
  },
};
