import { priceAfter } from './pricing.js';

const LEAST_TELE_FEE_PAISE = 100;

/** No fee means no teleconsults, and the processor takes nothing under ₹1. */
export const isTeleFee = paise => paise === 0 || paise >= LEAST_TELE_FEE_PAISE;

/** What a patient pays. `offerAllowed` is false while the whole lab's or test's offer is off. */
export const labPriceFor = ({ mrpPaise, discountPct, offer, offerAllowed }) =>
  offer && offerAllowed ? priceAfter(mrpPaise, discountPct) : mrpPaise;
