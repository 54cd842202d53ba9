import { distanceKm } from '../../../rules/distance.js';
import { cheaperPerUnit } from '../../../rules/packs.js';
import { found } from '../../../rules/Problem.js';
import { MEDICINES } from '../../queries/catalogues.js';
import { findCity } from '../../queries/cities.js';
import { liveCatalogue } from '../search/liveCatalogue.js';
import { loadEquivalents, loadMedicines } from './offers.js';

const MOST_ALTERNATIVES = 5;

const pharmaciesAround = async (context, { cityId }, { lat, lon }) => {
  const isFromCentre = lat === undefined || lon === undefined;
  const [{ market }, origin] = await Promise.all([
    liveCatalogue(context, MEDICINES),
    isFromCentre ? findCity(context.database, cityId) : { lat, lon },
  ]);
  const { sellers } = await market(cityId);
  const pharmacies = [...sellers.values()]
    .map(seller => ({ ...seller, distanceKm: distanceKm(origin, seller) }))
    .sort((a, b) => a.distanceKm - b.distanceKm);
  return { sellers, pharmacies, isFromCentre };
};

/** The city's pharmacies, nearest first, and what each asks for these medicines. */
export const comparePharmacies = async (context, caller, { medicineIds, ...position }) => {
  const { sellers, pharmacies, isFromCentre } = await pharmaciesAround(context, caller, position);
  const medicines = await loadMedicines(context.database, medicineIds, sellers);
  return { items: pharmacies, next: null, medicines, isFromCentre };
};

/** One medicine with its offers, the city's pharmacies, and the same salt at a lower price. */
export const describeMedicine = async (context, caller, id, position) => {
  const { sellers, ...around } = await pharmaciesAround(context, caller, position);
  const [[medicine], equivalents] = await Promise.all([
    loadMedicines(context.database, [id], sellers),
    loadEquivalents(context.database, id, sellers),
  ]);
  const alternatives = cheaperPerUnit(found(medicine), equivalents).slice(0, MOST_ALTERNATIVES);
  // In the order that checkout would choose: the cheapest, then the nearest.
  const offers = around.pharmacies
    .flatMap(pharmacy => medicine.offers.filter(({ partnerId }) => partnerId === pharmacy.id))
    .sort((a, b) => a.pricePaise - b.pricePaise);
  return { ...medicine, ...around, offers, alternatives };
};
