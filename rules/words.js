import { withLatinDigits } from './typed.js';

// Accents, Devanagari's nukta, and the invisible marks that keyboards and pasting leave behind.
const UNSPOKEN = /[\u0300-\u036f]|\u093c|\p{Cf}/gu;
const CHANDRABINDU = /\u0901/g;
const ANUSVARA = '\u0902';
const THOUSANDS_COMMA = /(\d),(?=(\d\d,)*\d{3}(?!\d))/g;
const BARE_POINT = /(^|\s)\.(?=\d)/g;
const DECIMAL = /\d+\.\d+/g;
const WORD = /\d+(?:\.\d+)?|\p{L}[\p{L}\p{M}]*/gu;
const INNER_PUNCTUATION = /([\p{L}\p{M}])[^\p{L}\p{M}\d\s]+(?=\p{L})/gu;

const plain = text =>
  withLatinDigits(text.replace(/[™´]/g, "'").normalize('NFKD'))
    .toLowerCase()
    .replace(UNSPOKEN, '')
    .replace(CHANDRABINDU, ANUSVARA)
    .replace(THOUSANDS_COMMA, '$1')
    .replace(BARE_POINT, ' 0.')
    .replace(DECIMAL, Number);

/** The runs of letters and the numbers in a text, in one spelling: "Telma-40MG" is telma, 40, mg. */
export const wordsOf = text => plain(text).match(WORD) ?? [];

/** "X-ray" and "E.C.G." as they are also written: "Xray" and "ECG.". */
export const closedUp = text => text.replace(INNER_PUNCTUATION, '$1');
