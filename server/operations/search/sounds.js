/** Finds a name that was spelt by ear, in Latin letters or in Devanagari, by its consonants. */
import { spanOf } from './spellings.js';

const VOWELS = 'aeiouy';
const STARTS_WITH_VOWEL = /^[aeiouyअ-औय]/;
const LEAST_CONSONANTS = { latin: 4, devanagari: 2 };

/** How a catalogue may spell a sound, and the typed letters that stand for it. */
const SOUNDS = {
  b: 'bबभ',
  'c|k|s': 'cच',
  'c|k|q': 'kqकख',
  'c|s|z': 'sसशष',
  d: 'dडढदध',
  'f|ph': 'fफ',
  g: 'gगघ',
  'g|j|s|z': 'jzजझ',
  l: 'lल',
  m: 'mम',
  'm|n': 'ं',
  n: 'nनण',
  p: 'pप',
  r: 'rरृ',
  t: 'tटठतथ',
  'v|w': 'vwव',
  'x|ks|cs': 'x',
};

const consonantsOf = typed =>
  [...typed.replaceAll('ph', 'f').replace(/ks|क्स/g, 'x')]
    .filter((letter, at, letters) => letter !== letters[at - 1])
    .flatMap(letter => Object.keys(SOUNDS).filter(sound => SOUNDS[sound].includes(letter)));

const startsOf = (typed, [first]) => {
  if (STARTS_WITH_VOWEL.test(typed)) return [...VOWELS];
  return /^[hह]/.test(typed) ? ['h'] : first.split('|');
};

/** The numbers of the words that sound like `typed`: "parasitamol" and "पैरासिटामोल" are paracetamol. */
export const soundAlikes = (words, typed) => {
  const consonants = consonantsOf(typed);
  if (consonants.length < LEAST_CONSONANTS[/^[a-z]/.test(typed) ? 'latin' : 'devanagari'])
    return [];

  const gap = `[${VOWELS}h]*`;
  const pattern = new RegExp(
    `^${gap}${consonants.map(sound => `(${sound}){1,2}${gap}`).join('')}$`
  );
  const alikes = [];
  for (const start of startsOf(typed, consonants)) {
    const { from, to } = spanOf(words, start) ?? {};
    for (let word = from; word < to; word += 1) if (pattern.test(words.at(word))) alikes.push(word);
  }
  return alikes;
};
