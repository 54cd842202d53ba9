import { indiaDate } from '../../../rules/time.js';
import { listCashbackOf } from '../../queries/statement.js';
import { mobile } from '../imports/cells/text.js';
import { readOperand } from '../operands.js';
import { plainRupees } from '../plainRupees.js';

export const command = {
  name: 'cashback',
  operands: ['PHONE'],
  summary: 'List the visits that earned an account cash back, with their ids.',
  run: async ({ database, console }, [typed]) => {
    const phone = readOperand(typed, mobile);
    const credits = await listCashbackOf(database, phone);

    for (const { id, start, amountPaise, partnerName, isReversed } of credits) {
      const amount = `₹${plainRupees(amountPaise)}${isReversed ? ' (reversed)' : ''}`;
      console.log([id, indiaDate(start), amount, partnerName].join('  '));
    }
    if (credits.length === 0) console.log(`${phone} has earned no cash back.`);
    return 0;
  },
};
