import { HEIGHT_CM, MAX_AGE } from './members.js';

export const CM_AN_INCH = 2.54;
export const FIVE_FEET_CM = 60 * CM_AN_INCH;

export const INPUT_LIMITS = {
  weightKg: { min: 2, max: 300 },
  heightCm: HEIGHT_CM,
  age: { min: 2, max: MAX_AGE },
  neckCm: { min: 15, max: 100 },
  waistCm: { min: 30, max: 250 },
  hipCm: { min: 30, max: 250 },
};

export const ACTIVITY_FACTORS = {
  sitting: 1.2,
  light: 1.375,
  moderate: 1.55,
  hard: 1.725,
  hardest: 1.9,
};

/** Halves go up, also those that binary fractions hold as a hair less, such as 24.95. */
export const roundTo = (value, decimals) =>
  Math.round(Number((value * 10 ** decimals).toPrecision(12))) / 10 ** decimals;

const bodyMassIndex = ({ weightKg, heightCm }) => weightKg / (heightCm / 100) ** 2;

const mifflinStJeor = ({ weightKg, heightCm, age, sex }) =>
  10 * weightKg + 6.25 * heightCm - 5 * age + (sex === 'male' ? 5 : -161);

const usNavy = ({ sex, heightCm, neckCm, waistCm, hipCm }) => {
  const { log10 } = Math;
  if (waistCm <= neckCm) return NaN;
  const density =
    sex === 'male'
      ? 1.0324 - 0.19077 * log10(waistCm - neckCm) + 0.15456 * log10(heightCm)
      : 1.29579 - 0.35004 * log10(waistCm + hipCm - neckCm) + 0.221 * log10(heightCm);
  return 495 / density - 450;
};

const devine = ({ sex, heightCm }) =>
  (sex === 'male' ? 50 : 45.5) + (2.3 * Math.max(0, heightCm - FIVE_FEET_CM)) / CM_AN_INCH;

const dailyCalories = inputs => mifflinStJeor(inputs) * inputs.activityFactor;

const BMR_INPUTS = ['weightKg', 'heightCm', 'age', 'sex'];
const TAPE_INPUTS = ['sex', 'heightCm', 'neckCm', 'waistCm', 'hipCm'];

const CALCULATORS = {
  bmi: { formula: bodyMassIndex, needs: ['weightKg', 'heightCm'], decimals: 1 },
  bmr: { formula: mifflinStJeor, needs: BMR_INPUTS, decimals: 2 },
  bodyfat: { formula: usNavy, needs: TAPE_INPUTS, decimals: 1, below: 100 },
  ideal_weight: { formula: devine, needs: ['sex', 'heightCm'], decimals: 2 },
  calories: { formula: dailyCalories, needs: [...BMR_INPUTS, 'activityFactor'], decimals: 2 },
};

export const METRIC_KINDS = Object.keys(CALCULATORS);

/** The names of a formula's inputs. Only the women's body fat formula takes the hip. */
export const inputsNeeded = (kind, sex) =>
  CALCULATORS[kind].needs.filter(name => name !== 'hipCm' || sex === 'female');

/** The result, or null where no body could have these measurements. */
export const calculate = (kind, inputs) => {
  const { formula, decimals, below = Infinity } = CALCULATORS[kind];
  const value = roundTo(formula(inputs), decimals);
  return value > 0 && value < below ? value : null;
};
