/** A reading is one way to take a query: a list of terms, all of which an item must have. */
import { closedUp, wordsOf } from '../../../rules/words.js';
import { ASIDES, inSmallUnits, withoutDosage } from './shorthand.js';
import { exactTerm, forgivingTerm, heardTerm, isNumber, trustingTerm, typedTerm } from './terms.js';

const UNITS = new Set(['mg', 'mcg', 'g', 'gm', 'ml', 'iu']);

const isUnit = (typed, at) => UNITS.has(typed[at]) && isNumber(typed[at - 1]);

/** "Co-trimoxazole" as two words and as one, and "1 g" also as 1000 mg. */
const spellingsOf = text => [...new Set([text, closedUp(text), inSmallUnits(text)])].map(wordsOf);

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

const likelyReadings = (words, text) =>
  spellingsOf(text).map(typed => termsOf(words, typed, trustingTerm));

/** Any word or space may be a slip, and a name may lack its unit. */
const looseReadings = (words, text) => [
  ...spellingsOf(text).map(typed => termsOf(words, typed, forgivingTerm, { withUnits: false })),
  ...respaced(words, wordsOf(text)).map(typed => termsOf(words, typed, typedTerm)),
];

/** Only the names and numbers count, and a name may be spelt by ear. */
const heardReadings = (words, text) =>
  spellingsOf(text)
    .map(typed => typed.filter(word => !ASIDES.has(word)))
    .map(typed => termsOf(words, typed, heardTerm, { withUnits: false }));

/** Lists of readings, to try until one finds something. All after the first are guesses. */
export function* readingsOf(words, query) {
  const text = withoutDosage(query);
  yield { readings: likelyReadings(words, text), isGuess: false };
  yield { readings: looseReadings(words, text), isGuess: true };
  yield { readings: heardReadings(words, text), isGuess: true };
}
