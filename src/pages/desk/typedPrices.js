import { MAX_LAB_DISCOUNT_PCT, MAX_PRICE_PAISE } from '../../../rules/pricing';
import { readDecimal, readRupees } from '../../../rules/typed';
import { formatRupees } from '../../localization/formatRupees';

/** The props that make a Field one for rupees. */
export const rupeeInput = { leading: '₹', inputMode: 'decimal', maxLength: 16 };

export const PRICE_LIMITS = {
  most: formatRupees(MAX_PRICE_PAISE),
  mostPercent: MAX_LAB_DISCOUNT_PCT,
};

export const asTyped = paise => (paise === null ? '' : formatRupees(paise).replace('₹', ''));

/** Whole paise, or null for what is not a price. */
export const readPrice = text => {
  const paise = readRupees(text);
  return paise <= MAX_PRICE_PAISE ? paise : null;
};

/** A whole percentage that a lab may give, or null. Nothing typed is no discount. */
export const readDiscount = text => {
  const percent = readDecimal(text.replace(/%\s*$/, '').trim() || '0');
  return Number.isInteger(percent) && percent <= MAX_LAB_DISCOUNT_PCT ? percent : null;
};
