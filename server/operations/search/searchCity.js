import { findPage } from './findPage.js';
import { liveCatalogue } from './liveCatalogue.js';

/** A page of a catalogue with its offers, and what the caller's city sells first. */
export const searchCity = async (context, { cityId }, query, catalogue) => {
  const { index, market } = await liveCatalogue(context, catalogue);
  const { sellers, stocked, withOffers } = await market(cityId);
  const { ids, next, exactCount } = findPage(index, query, { stocked });
  const items = withOffers(await catalogue.listItems(context.database, { ids }));
  items.forEach((item, at) => (item.isApproximate = at >= exactCount));
  return { items, next, partnerCount: sellers.length };
};
