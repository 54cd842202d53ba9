import { MAX_LAB_DISCOUNT_PCT } from '../../../../rules/pricing.js';
import { percent, price } from '../cells/numbers.js';
import { knownPartnerOf, knownTest } from '../cells/references.js';
import { flagColumn } from '../cells/text.js';
import { tableKind } from '../mergeRows.js';

export const kind = tableKind({
  name: 'lab-prices',
  table: 'labPrices',
  key: ['partnerId', 'testId'],
  columns: [
    { heading: 'partner', field: 'partnerId', prepare: knownPartnerOf('lab') },
    { heading: 'test', field: 'testId', blank: /^$/, prepare: knownTest },
    { heading: 'mrp', field: 'mrpPaise', read: price },
    { heading: 'discount', field: 'discountPct', read: percent(MAX_LAB_DISCOUNT_PCT) },
    ...['available', 'offer'].map(flagColumn),
  ],
  defaults: { available: true, offer: true },
});
