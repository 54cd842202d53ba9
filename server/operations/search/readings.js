/** A reading is one way to take a query: a list of terms, all of which an item must have. */
import { closedUp, wordsOf } from '../../../rules/words.js';
import { exactTerm, forgivingTerm, isNumber, trustingTerm, typedTerm } from './terms.js';

const UNITS = new Set(['mg', 'mcg', 'g', 'gm', 'ml', 'iu']);

const isUnit = (typed, at) => UNITS.has(typed[at]) && isNumber(typed[at - 1]);

/** "Co-trimoxazole" as two words and as one. */
const spellingsOf = text => [...new Set([text, closedUp(text)])].map(wordsOf);

/** One term for each different word. A number before its unit is finished: 40 mg never finds 400 mg. */
const termsOf = (words, typed, termOf, { withUnits = true } = {}) => {
  const strengths = typed.filter((_, at) => isUnit(typed, at + 1));
  const needed = new Set(typed.filter((_, at) => withUnits || !isUnit(typed, at)));
  return [...needed].map(word => (strengths.includes(word) ? exactTerm : termOf)(words, word));
};

/** Every way to take one space out of the query, or to put one in after a whole word. */
const respaced = (words, typed) =>
  typed.flatMap((word, at) => {
    if (isNumber(word)) return [];
    const parted = Array.from(word, (_, cut) => [word.slice(0, cut), word.slice(cut)])
      .filter(([head]) => head.length > 2 && exactTerm(words, head).length > 0)
      .map(parts => typed.toSpliced(at, 1, ...parts));
    return at + 1 < typed.length
      ? [...parted, typed.toSpliced(at, 2, word + typed[at + 1])]
      : parted;
  });

export const likelyReadings = (words, text) =>
  spellingsOf(text).map(typed => termsOf(words, typed, trustingTerm));

/** For when those find nothing: any word or space may be a slip, and a name may lack its unit. */
export const looseReadings = (words, text) => [
  ...spellingsOf(text).map(typed => termsOf(words, typed, forgivingTerm, { withUnits: false })),
  ...respaced(words, wordsOf(text)).map(typed => termsOf(words, typed, typedTerm)),
];
