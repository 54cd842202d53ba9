import { distanceKm } from '../../../rules/distance.js';
import { cheaperPerUnit } from '../../../rules/packs.js';
import { found } from '../../../rules/Problem.js';
import { listEquivalentIds, listMedicines } from '../../queries/catalogueItems.js';
import { MEDICINES } from '../../queries/catalogues.js';
import { findOrigin } from '../findOrigin.js';
import { liveCatalogue } from '../search/liveCatalogue.js';

const MOST_ALTERNATIVES = 5;

const pharmaciesAround = async (context, { cityId }, { lat, lon }) => {
  const [catalogue, origin] = await Promise.all([
    liveCatalogue(context, MEDICINES),
    findOrigin(context.database, { lat, lon, cityId }),
  ]);
  const market = await catalogue.market(cityId);
  const pharmacies = market.sellers
    .map(seller => ({ ...seller, distanceKm: distanceKm(origin, seller) }))
    .sort((a, b) => a.distanceKm - b.distanceKm);
  return { market, pharmacies, isFromCentre: origin?.kind !== 'position' };
};

/** The city's pharmacies, nearest first, and what each asks for these medicines. */
export const comparePharmacies = async (context, caller, { medicineIds, ...position }) => {
  const { market, pharmacies, isFromCentre } = await pharmaciesAround(context, caller, position);
  const medicines = market.withOffers(await listMedicines(context.database, { ids: medicineIds }));
  return { items: pharmacies, next: null, medicines, isFromCentre };
};

/** One medicine with its offers, the city's pharmacies, and the same salt at a lower price. */
export const describeMedicine = async (context, caller, id, position) => {
  const [{ market, ...around }, equivalentIds] = await Promise.all([
    pharmaciesAround(context, caller, position),
    listEquivalentIds(context.database, id),
  ]);
  const ids = [id, ...equivalentIds.filter(market.sells)];
  const [medicine, ...equivalents] = market.withOffers(
    await listMedicines(context.database, { ids })
  );
  const alternatives = cheaperPerUnit(found(medicine), equivalents).slice(0, MOST_ALTERNATIVES);
  // In the order that checkout would choose: the cheapest, then the nearest.
  const offers = around.pharmacies
    .flatMap(pharmacy => medicine.offers.filter(({ partnerId }) => partnerId === pharmacy.id))
    .sort((a, b) => a.pricePaise - b.pricePaise);
  return { ...medicine, ...around, offers, alternatives };
};
