/**
 * A term is all that one typed word may stand for: spans of the index's words, each at a cost.
 * Costs add up over a query, and each kind below outweighs any number of the kinds before it.
 */
import { OTHER_NAMES } from './shorthand.js';
import { soundAlikes } from './sounds.js';
import { spanOf, spansOneTypoFrom } from './spellings.js';

export const COSTS = { unfinished: 1, place: 2, longerNumber: 2 ** 8, typo: 2 ** 14 };

// The fewest letters at which a word is corrected, by how the catalogue knows it. A short brand is
// one letter from many others; a long salt is one letter only from its own other spellings.
const LEAST_LETTERS = { unknown: 3, unfinished: 5, whole: 8 };

export const isNumber = word => /^\d/.test(word);

const wholeWord = ({ from, isWhole }, cost) => (isWhole ? [{ from, to: from + 1, cost }] : []);
const longerWords = ({ from, to, isWhole }, cost) => ({ from: from + Number(isWhole), to, cost });

export const exactTerm = (words, typed) => wholeWord(spanOf(words, typed) ?? {}, 0);

/** The word itself and those that it begins, under each of its names. */
export const typedTerm = (words, typed) => {
  const cost = isNumber(typed) ? COSTS.longerNumber : COSTS.unfinished;
  return [typed, ...(OTHER_NAMES.get(typed) ?? [])].flatMap(name => {
    const span = spanOf(words, name);
    return span ? [...wholeWord(span, 0), longerWords(span, cost)] : [];
  });
};

/** Those, and the words one typo away. A number is never corrected: 40 mg is not 80 mg. */
export const forgivingTerm = (words, typed) => {
  const term = typedTerm(words, typed);
  if (isNumber(typed) || typed.length < LEAST_LETTERS.unknown) return term;

  const mayBeUnfinished = term.length === 0 && typed.length > LEAST_LETTERS.unknown;
  for (const span of spansOneTypoFrom(words, typed)) {
    if (words.at(span.from).length >= LEAST_LETTERS.unknown)
      term.push(...wholeWord(span, COSTS.typo));
    if (mayBeUnfinished) term.push(longerWords(span, 2 * COSTS.typo));
  }
  return term;
};

/** Those, and the words that sound like it. */
export const heardTerm = (words, typed) => {
  const heard = soundAlikes(words, typed).map(from => ({ from, to: from + 1, cost: COSTS.typo }));
  return [...forgivingTerm(words, typed), ...heard];
};

/** Takes a short word that the catalogue knows as meant, which keeps a brand's look-alikes out. */
export const trustingTerm = (words, typed) => {
  const span = spanOf(words, typed);
  const isTrusted = span && typed.length < LEAST_LETTERS[span.isWhole ? 'whole' : 'unfinished'];
  return (isTrusted ? typedTerm : forgivingTerm)(words, typed);
};
