import { found, Problem } from '../../../rules/Problem.js';
import { MEDICINES } from '../../queries/catalogues.js';
import { isPharmacy, listStock, saveStock } from '../../queries/stock.js';
import { findPage } from '../search/findPage.js';
import { liveCatalogue } from '../search/liveCatalogue.js';

const assertPharmacy = async (db, partnerId) => {
  if (!(await isPharmacy(db, partnerId))) throw new Problem('wrong_role');
};

/** A pharmacy's own list. An unfiltered search goes on into the catalogue, so that more can be added. */
export const searchStock = async (context, { partnerId }, { available, ...query }) => {
  await assertPharmacy(context.database, partnerId);
  const { index, shelf } = await liveCatalogue(context, MEDICINES);
  const listed = await shelf(partnerId, available);
  const isOpenEnded = available === undefined && query.q?.trim();

  const { ids, next } = findPage(index, query, {
    stocked: listed,
    within: isOpenEnded ? null : listed,
  });
  return { next, items: await listStock(context.database, partnerId, ids) };
};

export const changeStock = async ({ database }, { partnerId }, medicineId, changes) => {
  const read = async () => found((await listStock(database, partnerId, [medicineId]))[0]);
  await assertPharmacy(database, partnerId);
  await read();
  await saveStock(database, { partnerId, medicineId }, changes);
  return read();
};
