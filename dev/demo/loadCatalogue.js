import { sql } from '../../server/database/sql.js';
import { importBytes, importRows, sheetBytes } from './sheets.js';
import { labPriceRows, stockRows } from './shelves.js';

/** Loads once, so that prices and hours changed in a console outlast a restart. */
export const loadCatalogue = async context => {
  if (await context.database.value(sql`select exists (select from weekly_hours)`)) return;

  const importSheet = kind => importBytes(context, kind, sheetBytes(kind));
  for (const kind of ['cities', 'partners', 'staff', 'doctors', 'medicines', 'tests']) {
    await importSheet(kind);
  }
  await importRows(context, 'stock', stockRows());
  await importRows(context, 'lab-prices', labPriceRows());
  await importSheet('hours');
};
