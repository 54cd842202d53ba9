import { distanceKm } from '../../../rules/distance.js';
import { priceAfter } from '../../../rules/pricing.js';
import { found } from '../../../rules/Problem.js';
import { findComparedTest, listLabOffers } from '../../queries/labOffers.js';
import { findOrigin } from '../findOrigin.js';

const cheapestThenNearest = (a, b) => a.pricePaise - b.pricePaise || a.distanceKm - b.distanceKm;

/** What each active, accredited lab of a city asks for one test. */
export const compareLabs = async ({ database, clock }, query) => {
  const [test, origin, offers] = await Promise.all([
    findComparedTest(database, query.testId),
    findOrigin(database, query),
    listLabOffers(database, query, clock.now()),
  ]);
  const items = offers.map(offer => ({
    ...offer,
    pricePaise: priceAfter(offer.mrpPaise, offer.discountPct),
    distanceKm: distanceKm(origin, offer),
  }));
  return {
    test: found(test),
    distanceFrom: origin?.kind,
    items: items.sort(cheapestThenNearest),
    next: null,
  };
};
