import { price } from '../cells/numbers.js';
import { knownMedicine, knownPartnerOf } from '../cells/references.js';
import { flagColumn } from '../cells/text.js';
import { tableKind } from '../mergeRows.js';

export const kind = tableKind({
  name: 'stock',
  table: 'stock',
  key: ['partnerId', 'medicineId'],
  columns: [
    { heading: 'partner', field: 'partnerId', prepare: knownPartnerOf('pharmacy') },
    { heading: 'medicine', field: 'medicineId', prepare: knownMedicine },
    flagColumn('available'),
    { heading: 'mrp', field: 'mrpPaise', optional: true, read: price },
  ],
  defaults: { available: true },
});
