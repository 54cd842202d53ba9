import { indiaDate } from '../../../rules/time.js';
import { readMobile } from '../../../rules/typed.js';
import { listCashbackOf } from '../../queries/statement.js';
import { plainRupees } from '../plainRupees.js';
import { refuse } from '../Refusal.js';

export const command = {
  name: 'cashback',
  operands: ['PHONE'],
  summary: 'List the visits that earned an account cash back, with their ids.',
  run: async ({ database, console }, [typed]) => {
    const phone = readMobile(typed) ?? refuse(`"${typed}" is not an Indian mobile number.`);
    const credits = await listCashbackOf(database, phone);

    for (const { id, start, amountPaise, partnerName, isReversed } of credits) {
      const amount = `₹${plainRupees(amountPaise)}${isReversed ? ' (reversed)' : ''}`;
      console.log([id, indiaDate(start), amount, partnerName].join('  '));
    }
    if (credits.length === 0) console.log(`${phone} has earned no cash back.`);
    return 0;
  },
};
