import { priceAfter, REGULAR_DISCOUNT_PCT } from '../../../rules/pricing.js';
import { listEquivalentsAt, listLabTestsAt, listMedicinesAt } from '../../queries/offers.js';

const offerOf = (sellers, [partnerId, mrpPaise, percent = REGULAR_DISCOUNT_PCT]) => {
  const { name, offer } = sellers.get(partnerId);
  const discountPct = offer ? percent : 0;
  return {
    partnerId,
    partnerName: name,
    mrpPaise,
    discountPct,
    pricePaise: priceAfter(mrpPaise, discountPct),
  };
};

/** Makes a query give each row the `offers` of these sellers, cheapest first. */
const withOffers = list => async (db, wanted, sellers) => {
  const rows = await list(db, wanted, [...sellers.keys()]);
  for (const row of rows) {
    row.offers = (row.listings ?? [])
      .map(listing => offerOf(sellers, listing))
      .sort((a, b) => a.pricePaise - b.pricePaise);
  }
  return rows;
};

export const loadMedicines = withOffers(listMedicinesAt);
export const loadEquivalents = withOffers(listEquivalentsAt);
export const loadLabTests = withOffers(listLabTestsAt);
