import { MAX_PRICE_PAISE } from '../../../../rules/pricing.js';
import { readRupees, withLatinDigits } from '../../../../rules/typed.js';
import { refuse } from '../../Refusal.js';

/** For quantities under 1,000, in which a comma can only be the decimal mark. */
export const decimal = (least, most) => cell => {
  const bare = withLatinDigits(cell).replace('−', '-').replace(',', '.');
  if (!/^[+-]?(\d+\.?\d*|\.\d+)$/.test(bare)) refuse('is not a number');

  const value = Number(bare);
  return value >= least && value <= most ? value : refuse(`is not from ${least} to ${most}`);
};

export const whole = (least, most) => cell => {
  const value = decimal(least, most)(cell);
  // "1,000" and "1.000" are not taken for 1.
  return Number.isInteger(value) && !/[.,]000$/.test(cell)
    ? value
    : refuse(`is not a whole number from ${least} to ${most}`);
};

export const percent = most => cell => whole(0, most)(cell.replace(/ ?%$/, ''));

/** Rupees, 0 included, as paise. */
export const rupees = cell => {
  const paise = readRupees(cell) ?? refuse('is not an amount in rupees, such as 1,250.50');
  return paise <= MAX_PRICE_PAISE ? paise : refuse(`is above ₹${MAX_PRICE_PAISE / 100}`);
};

export const price = cell => rupees(cell) || refuse('is not a price above 0');
