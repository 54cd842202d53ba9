import Papa from 'papaparse';

import { addDays, indiaInstant } from '../../../rules/time.js';
import { sumByPartner } from '../../queries/statement.js';
import { date } from '../imports/cells/dates.js';
import { readOperand } from '../operands.js';
import { plainRupees } from '../plainRupees.js';
import { refuse } from '../Refusal.js';

// Without it, Excel reads a Hindi name as Western text.
const BYTE_ORDER_MARK = '\ufeff';

const COUNTS = { orders: 'orders', visits: 'visits', teleconsults: 'teleconsults' };
const SUMS = {
  listed: 'listed',
  discounts: 'discounts',
  collected: 'collected',
  refunded: 'refunded',
  refundsOwed: 'refunds owed',
  walletSpent: 'paid from wallets',
  walletReturned: 'returned to wallets',
  cashback: 'cash back',
  cashbackReversed: 'cash back reversed',
};
const HEADINGS = ['code', 'partner', 'type', 'city', ...Object.values({ ...COUNTS, ...SUMS })];

const rowOf = ({ code, name, type, cityId, figures }) => [
  code,
  name ?? 'Doctors with no partner',
  type,
  cityId,
  ...Object.keys(COUNTS).map(figure => figures[figure] ?? 0),
  ...Object.keys(SUMS).map(figure => plainRupees(figures[figure] ?? 0)),
];

export const command = {
  name: 'statement',
  operands: ['FROM', 'TO'],
  summary: 'Print a CSV of each partner’s orders and money, both dates included.',
  run: async ({ database, console }, typedDates) => {
    const [from, to] = typedDates.map(typed => readOperand(typed, date));
    if (from > to) refuse(`FROM, ${from}, is after TO, ${to}.`);

    const partners = await sumByPartner(database, indiaInstant(from), indiaInstant(addDays(to, 1)));
    const options = { escapeFormulae: true, newline: '\n' };
    console.log(BYTE_ORDER_MARK + Papa.unparse([HEADINGS, ...partners.map(rowOf)], options));
    return 0;
  },
};
