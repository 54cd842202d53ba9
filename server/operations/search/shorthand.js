/** How a prescription writes a medicine, where that differs from how a catalogue does. */

const DOSES = /(?<!\d)[0-2½](\s*[-–]\s*[0-2½]){2,3}(?!\d)/g;
const COURSE = /(?:\b(?:x|for)\s*)?\d+\s*(?:day|week|month)s\b/gi;
const THOUSANDS = /(\d)k\b/gi;
const GRAMS = /(\d*\.?\d+)\s*gm?\b/gi;

/** Without "1-0-1" and "x 5 days", whose numbers would be taken for strengths. */
export const withoutDosage = text => text.replace(DOSES, ' ').replace(COURSE, ' ');

/** "60k" as 60000, and "1 g" as 1000 mg. */
export const inSmallUnits = text =>
  text
    .replace(THOUSANDS, (_, digit) => `${digit}000`)
    .replace(GRAMS, (_, grams) => `${Math.round(grams * 1000)} mg`);

/** What else a typed word stands for. A short form that begins its word, like "tab", needs no entry. */
export const OTHER_NAMES = new Map([
  ['syp', ['syrup', 'suspension']],
  ['syrup', ['suspension']],
  ['tabs', ['tablet', 'tablets']],
  ['dt', ['dispersible']],
  ['sr', ['sustained', 'prolonged']],
  ['er', ['extended', 'prolonged']],
  ['xr', ['extended', 'prolonged']],
  ['बी', ['b']],
  ['सी', ['c']],
  ['डी', ['d']],
]);

/** Forms, timings and joining words, which a search that finds nothing can do without. */
export const ASIDES = new Set(
  `tab tabs tablet tablets cap caps capsule capsules syp syrup inj injection oint ointment cream gel
  od bd bid tds tid qid hs sos daily and with plus medicine test
  टैबलेट टेबलेट गोली कैप्सूल सिरप दवा दवाई टेस्ट की और`.split(/\s+/)
);
