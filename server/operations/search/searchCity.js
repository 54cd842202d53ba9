import { findPage } from './findPage.js';
import { liveCatalogue } from './liveCatalogue.js';

/** A page of a catalogue, with what the caller's city sells first. `load` gives the items of some ids. */
export const searchCity = async (context, { cityId }, query, { catalogue, load }) => {
  const { index, market } = await liveCatalogue(context, catalogue);
  const { sellers, stocked } = await market(cityId);
  const { ids, next, exactCount } = findPage(index, query, { stocked });
  const items = ids.length > 0 ? await load(context.database, ids, sellers) : [];
  items.forEach((item, at) => (item.isApproximate = at >= exactCount));
  return { items, next, partnerCount: sellers.size };
};
