import { MIN_CHARGE_PAISE } from './payments.js';
import { MAX_PRICE_PAISE, priceAfter } from './pricing.js';
import { readRupees } from './typed.js';

/** Whole paise as staff type them, or null for what is not a price. */
export const readPrice = text => {
  const paise = readRupees(text);
  return paise <= MAX_PRICE_PAISE ? paise : null;
};

/** No fee means no teleconsults, and the processor takes nothing under ₹1. */
export const isTeleFee = paise => paise === 0 || paise >= MIN_CHARGE_PAISE;

/** What a patient pays. `offerAllowed` is false while the whole lab's or test's offer is off. */
export const labPriceFor = ({ mrpPaise, discountPct, offer, offerAllowed }) =>
  offer && offerAllowed ? priceAfter(mrpPaise, discountPct) : mrpPaise;
