import currency from 'currency.js';

/** ₹1,24,500, with paise only when there are some. */
export const formatRupees = paise =>
  currency(paise / 100, {
    symbol: '₹',
    useVedic: true,
    negativePattern: '−!#',
    precision: paise % 100 === 0 ? 0 : 2,
  }).format();
