import { isOrderable } from './medicines.js';
import { wordsOf } from './words.js';

const MEASURES = new Map([
  [/^ml$/, ['ml', 1]],
  [/^(l|ltrs?|litres?|liters?)$/, ['ml', 1000]],
  [/^mg$/, ['g', 0.001]],
  [/^(g|gms?|grams?)$/, ['g', 1]],
  [/^kg$/, ['g', 1000]],
]);
const PACK = /^\D*(?:(\d+) x )?([\d.]+)(?: ([a-z]+))?\D*$/;

/** What "15 tablets", "10's", "2 x 10" or "100 ml" holds, or null where it cannot be told. */
export const readPack = packSize => {
  const [, packs = 1, count, word = ''] =
    wordsOf(packSize.replace(/[×*]/g, ' x ')).join(' ').match(PACK) ?? [];
  const [, [unit, factor] = ['piece', 1]] = [...MEASURES].find(([name]) => name.test(word)) ?? [];
  const amount = packs * count * factor;
  return amount > 0 ? { amount, unit } : null;
};

const unitPriceOf = ({ packSize, offers, mrpPaise }) => {
  const pack = readPack(packSize);
  return pack && { unit: pack.unit, paise: (offers[0]?.pricePaise ?? mrpPaise) / pack.amount };
};

/** Those of `others` that can be ordered for less a tablet, millilitre or gram, by their `savingPct`. */
export const cheaperPerUnit = (medicine, others) => {
  const own = unitPriceOf(medicine);
  const savingPctOn = other => {
    const theirs = unitPriceOf(other);
    return own && theirs?.unit === own.unit ? Math.round(100 * (1 - theirs.paise / own.paise)) : 0;
  };
  return others
    .filter(isOrderable)
    .map(other => ({ ...other, savingPct: savingPctOn(other) }))
    .filter(({ savingPct }) => savingPct > 0)
    .sort((a, b) => b.savingPct - a.savingPct);
};
