import { priceAfter } from '../../../rules/pricing.js';
import { hasItem, itemSetOf } from './itemSet.js';
import { lineOf } from './shelf.js';

/** A city's `sellers`, each with its `shelf`; the items that are `stocked`; and their offers. */
export const createMarket = (index, sellers) => {
  const stocked = itemSetOf(
    index,
    sellers.map(({ shelf }) => shelf.items)
  );

  const isStocked = item => item !== undefined && hasItem(stocked, item);

  /** The offers on a row of the catalogue, cheapest first. */
  const offersOn = ({ id, mrpPaise: catalogueMrp, offer: allowsOffer = true }) => {
    const [item, offers] = [index.ids.itemOf(id), []];
    if (!isStocked(item)) return offers;

    for (const { id: partnerId, name: partnerName, offer, shelf } of sellers) {
      const line = lineOf(shelf, item);
      if (line === null) continue;

      const mrpPaise = shelf.mrps[line] || catalogueMrp;
      const discountPct = offer && allowsOffer ? shelf.discounts[line] : 0;
      const pricePaise = priceAfter(mrpPaise, discountPct);
      offers.push({ partnerId, partnerName, mrpPaise, discountPct, pricePaise });
    }
    return offers.sort((a, b) => a.pricePaise - b.pricePaise);
  };

  return {
    sellers,
    stocked,
    sells: id => isStocked(index.ids.itemOf(id)),
    withOffers: rows => rows.map(row => Object.assign(row, { offers: offersOn(row) })),
  };
};
