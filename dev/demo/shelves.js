/** What each demo pharmacy stocks and each demo lab charges: varied, and the same on every run. */
import { sheetRows } from './sheets.js';

const STOCKED_ONLY_BY = {
  'Telmora 40': ['NEELKURINJI', 'AMALTAS', 'MAYURVAN', 'SEMAL'],
  'Sartiva 40': ['NEELKURINJI', 'MAYURVAN', 'KACHNAR'],
  'Telmora 80': ['AMALTAS', 'SEMAL'],
  'Budevan 400': [],
};

// A test's [mrp, discount] at the only labs that offer it.
const PRICED_ONLY_AT = {
  'Thyroid profile': {
    BLUEMYNA: [1000, 50],
    KETAKIVAN: [900, 30],
    COPPERPOD: [1200, 40],
    NILAMBAR: [1000, 10],
    RAINLILY: [950, 20],
    JAMUN: [1100, 35],
    HOOPOE: [900, 20],
    DASHEHRI: [800, 25],
  },
  'Vitamin B12': { NILAMBAR: [1000, 10], BLUEMYNA: [1000, 50], KETAKIVAN: [1000, 30] },
};

/** A row for each partner of a type and each item of a sheet, wherever `rowFor` gives one. */
const shelve = (type, sheet, rowFor) => {
  const items = sheetRows(sheet);
  return sheetRows('partners')
    .filter(partner => partner.type === type)
    .flatMap(({ code }, shop) => items.map((item, i) => rowFor(code, item, shop, i + 2 * shop)))
    .filter(Boolean);
};

export const stockRows = () =>
  shelve('pharmacy', 'medicines', (partner, { code, name, mrp }, shop, turn) => {
    const isStocked = STOCKED_ONLY_BY[name]?.includes(partner) ?? (shop === 0 || turn % 5 !== 0);
    const available = turn % 19 === 18 ? 'no' : 'yes';
    const ownMrp = turn % 23 === 22 ? Math.ceil(mrp * 0.95) : '';
    return isStocked && { partner, medicine: code, available, mrp: ownMrp };
  });

export const labPriceRows = () =>
  shelve('lab', 'tests', (partner, { code, name, 'usual price': usual }, shop, turn) => {
    const varied = [Math.round((usual * (9 + (turn % 4))) / 100) * 10, 10 + ((turn * 4) % 9) * 5];
    const ordinary = (shop === 0 || turn % 7 !== 0) && varied;
    const price = name in PRICED_ONLY_AT ? PRICED_ONLY_AT[name][partner] : ordinary;
    return price && { partner, test: code, mrp: price[0], discount: price[1] };
  });
