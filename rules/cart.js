import { isOrderable } from './medicines.js';
import { billFor, medicineDiscountPct, priceAfter } from './pricing.js';

/** A pharmacy's offer on one pack, bought once or monthly. */
export const offerWhen = (offer, monthly) => {
  const discountPct = medicineDiscountPct({ offer: offer.discountPct > 0, monthly });
  return { ...offer, discountPct, pricePaise: priceAfter(offer.mrpPaise, discountPct) };
};

const quoteAt = (pharmacy, lines, medicines) => {
  const items = lines.flatMap(line => {
    const medicine = medicines.find(({ id }) => id === line.medicineId);
    const offer = medicine?.offers.find(({ partnerId }) => partnerId === pharmacy.id);
    return offer ? { ...line, sale: medicine.sale, ...offerWhen(offer, line.monthly) } : [];
  });
  return { pharmacy, items, ...billFor(items) };
};

/** What each pharmacy can fill of a cart: the one with the most first, then the cheapest, then the nearest. */
export const quotesFor = (lines, { pharmacies, medicines }) =>
  pharmacies
    .map(pharmacy => quoteAt(pharmacy, lines, medicines.filter(isOrderable)))
    .filter(({ items }) => items.length > 0)
    .sort(
      (a, b) =>
        b.items.length - a.items.length ||
        a.totalPaise - b.totalPaise ||
        a.pharmacy.distanceKm - b.pharmacy.distanceKm
    );
