import { SALES } from '../../../../rules/medicines.js';
import { saleFor } from '../../../operations/catalogue/saleFor.js';
import { price } from '../cells/numbers.js';
import { choice, code, text } from '../cells/text.js';
import { tableKind } from '../mergeRows.js';

const sale = choice(SALES, {
  overthecounter: 'otc',
  rx: 'prescription',
});

/** The aliases are the headings of the Jan Aushadhi product list. */
export const kind = tableKind({
  name: 'medicines',
  table: 'medicines',
  key: ['code'],
  columns: [
    { heading: 'code', aliases: ['drug code'], read: code },
    { heading: 'name', aliases: ['generic name'], read: text(500) },
    { heading: 'pack size', field: 'packSize', aliases: ['unit size'], read: text(200) },
    { heading: 'mrp', field: 'mrpPaise', read: price },
    { heading: 'strength', optional: true, read: text(200) },
    { heading: 'salt', optional: true, read: text(500) },
    { heading: 'form', optional: true, read: text(100) },
    { heading: 'sale', optional: true, read: sale },
  ],
  complete: medicine => ({ sale: saleFor(medicine) }),
});
