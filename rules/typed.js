/** Values as people type them. Each reader gives null for what it cannot read without guessing. */

const DEVANAGARI_ZERO = '०'.charCodeAt(0);

export const withLatinDigits = text =>
  text.replace(/[०-९]/g, digit => digit.charCodeAt(0) - DEVANAGARI_ZERO);

/** An Indian mobile number in E.164. Contacts apps wrap a copied number in direction marks. */
export const readMobile = text => {
  const bare = withLatinDigits(text).replace(/[\s().\u2010-\u2015\u200e\u202a-\u202e-]/g, '');
  const [, number] = bare.match(/^(?:\+91|0091|091|91)?0?([6-9]\d{9})$/) ?? [];
  return number ? `+91${number}` : null;
};

/** A measurement, with a point or a comma before its decimals. "1,000" could be either. */
export const readDecimal = text => {
  const bare = withLatinDigits(text).trim();
  return /^(\d+\.?\d*|\.\d+|\d+,\d{0,2})$/.test(bare) ? Number(bare.replace(',', '.')) : null;
};

const SIGN = /(?:(?:₹|₨|रु|rs|re|inr)\.?)?/.source;
const AMOUNT = /(\d+|\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.(\d{0,2})0*)?/.source;
const RUPEES = new RegExp(`^${SIGN}\\s*${AMOUNT}\\s*(?:/[-=]|${SIGN})$`, 'i');

/** Whole paise from rupees such as "₹1,00,234.50" or "Rs. 60/-". */
export const readRupees = text => {
  const [, rupees, paise = ''] = withLatinDigits(text).trim().match(RUPEES) ?? [];
  return rupees ? Number(rupees.replace(/,/g, '') + paise.padEnd(2, '0')) : null;
};

export const readEmail = text => {
  const bare = text.trim().toLowerCase();
  return /^[\w.!#$%&'*+/=?^{|}~-]+@[a-z0-9-]+(\.[a-z0-9-]+)+$/.test(bare) ? bare : null;
};
