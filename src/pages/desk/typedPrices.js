import { MAX_LAB_DISCOUNT_PCT, MAX_PRICE_PAISE } from '../../../rules/pricing';
import { readDecimal } from '../../../rules/typed';
import { formatRupees } from '../../localization/formatRupees';

export const PRICE_LIMITS = {
  most: formatRupees(MAX_PRICE_PAISE),
  mostPercent: MAX_LAB_DISCOUNT_PCT,
};

export const asTyped = paise => (paise === null ? '' : formatRupees(paise).replace('₹', ''));

/** A whole percentage that a lab may give, or null. Nothing typed is no discount. */
export const readDiscount = text => {
  const percent = readDecimal(text.replace(/%\s*$/, '').trim() || '0');
  return Number.isInteger(percent) && percent <= MAX_LAB_DISCOUNT_PCT ? percent : null;
};
