/** Between what a form holds, which is text, and what a formula takes. */
import { CM_AN_INCH, INPUT_LIMITS, inputsNeeded, roundTo } from '../../../rules/calculators';
import { ageAt } from '../../../rules/time';
import { readDecimal } from '../../../rules/typed';

const INCHES_A_FOOT = 12;

const readHeight = ({ heightUnit, heightCm, feet, inches }) => {
  if (heightUnit === 'cm') return readDecimal(heightCm);

  // "5.6" feet is as often meant for 5 ft 6 in as for what it says.
  const [whole, rest] = [readDecimal(feet), readDecimal(inches.trim() || '0')];
  if (!Number.isInteger(whole) || rest === null || rest >= INCHES_A_FOOT) return null;
  return roundTo((whole * INCHES_A_FOOT + rest) * CM_AN_INCH, 1);
};

/** The changes that show the same height in another unit. */
export const withHeightIn = (heightUnit, values) => {
  const cm = readHeight(values);
  if (cm === null) return { heightUnit };

  const inches = roundTo(cm / CM_AN_INCH, 1);
  return {
    heightUnit,
    heightCm: String(cm),
    feet: String(Math.floor(inches / INCHES_A_FOOT)),
    inches: String(roundTo(inches % INCHES_A_FOOT, 1)),
  };
};

const readInput = (name, values) => {
  if (!INPUT_LIMITS[name]) return values[name] ?? null;

  const { min, max } = INPUT_LIMITS[name];
  const number = name === 'heightCm' ? readHeight(values) : readDecimal(values[name]);
  return number >= min && number <= max ? number : null;
};

/** A calculator's inputs, with null for each that is missing, unreadable or past its limits. */
export const readInputs = (kind, values) =>
  Object.fromEntries(inputsNeeded(kind, values.sex).map(name => [name, readInput(name, values)]));

/** Age and sex come from the member, and each measurement from the latest entry that has it. */
export const startingValues = ({ dob, sex, heightCm } = {}, entries, now) => {
  const last = name => entries.find(({ inputs }) => name in inputs)?.inputs[name];
  const text = number => String(number ?? '');
  return {
    ...Object.fromEntries(Object.keys(INPUT_LIMITS).map(name => [name, text(last(name))])),
    heightCm: text(last('heightCm') ?? heightCm),
    age: text(dob ? ageAt(dob, now) : last('age')),
    sex: sex ?? last('sex'),
    activityFactor: last('activityFactor'),
    heightUnit: 'cm',
    feet: '',
    inches: '',
  };
};
