/** Cell readers. Each gives a value or refuses with words that follow the heading and the cell. */
import { parsePhoneNumberFromString } from 'libphonenumber-js';

import { readMobile, withLatinDigits } from '../../../../rules/typed.js';
import { refuse } from '../../Refusal.js';

const MAX_CODE_LENGTH = 50;

/**
 * Without stray spaces, invisible marks, or what exports put around a value: quotation marks after
 * a space, the guards of ="007" and '007, and the decimals of 9000012345.0.
 */
export const tidy = cell =>
  cell
    .replace(/^(?: +|=)"([^"]*)" *$/, '$1')
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(/^'(?=[+\d])/, '')
    .replace(/^(\d+)\.0$/, '$1')
    .normalize();

/** For comparing words in any letter case, spacing and punctuation. */
export const plain = words => words.toLowerCase().replace(/[^\p{L}\p{M}\p{N}]/gu, '');

export const text = most => cell =>
  cell.length <= most ? cell : refuse(`is longer than ${most} characters`);

/** Codes are kept in capitals, so that they match however they are typed. */
export const code = cell => text(MAX_CODE_LENGTH)(cell).toUpperCase();

/** `synonyms` maps other words, in their plain spelling, to values. */
export const choice = (values, synonyms = {}) => {
  const byWord = new Map([...values.map(each => [plain(each), each]), ...Object.entries(synonyms)]);
  return cell => byWord.get(plain(cell)) ?? refuse(`is not one of: ${values.join(', ')}`);
};

const yesOrNo = cell => {
  if (/^(yes|y|true|t|1|हाँ|हां)$/i.test(cell)) return true;
  return /^(no|n|false|f|0|नहीं)$/i.test(cell) ? false : refuse('is neither yes nor no');
};

/** An optional yes-or-no column. "NA" or a dash might mean no there, so neither counts as blank. */
export const flagColumn = heading => ({ heading, optional: true, blank: /^$/, read: yesOrNo });

/** A licence or a registration number. Whatever says that there is none counts as blank. */
export const permitColumn = (heading, field, aliases) => ({
  heading,
  field,
  aliases,
  blank: /^([-–—.0]*|n[./ ]*a\.?|nill?|null|no|none|not .*|pending|awaited|applied.*)$/i,
  read: text(100),
});

export const PHONE_ALIASES = ['phone no', 'phone number', 'mobile', 'mobile no', 'mobile number'];

export const mobile = cell => readMobile(cell) ?? refuse('is not an Indian mobile number');

/** A mobile, a landline or a toll-free number. */
export const anyPhone = cell => {
  const options = { defaultCountry: 'IN', extract: false };
  const phone = parsePhoneNumberFromString(readMobile(cell) ?? withLatinDigits(cell), options);
  return phone?.isPossible() && phone.nationalNumber.length >= 10
    ? phone.number
    : refuse('is not one phone number, with its STD code if it is a landline');
};

/** Reads a word in any letter case as it is spelled in `known`, or else where it first came. */
export const spelledOneWay = (read, known) => {
  const spellings = new Map(known.map(word => [word.toLowerCase(), word]));
  return cell => {
    const key = cell.toLowerCase();
    if (!spellings.has(key)) spellings.set(key, read(cell));
    return spellings.get(key);
  };
};
