import { ACTIVITY_FACTORS } from '../../../rules/calculators';

const SIZE_ROWS = [['member', 'weightKg'], ['heightCm']];
const BUILD_ROWS = [['member', 'sex'], ['heightCm']];

/** Each calculator's rows of fields, and the decimals that its result is shown with. */
export const FORMS = {
  bmi: { rows: SIZE_ROWS, decimals: 1 },
  bmr: { rows: [...SIZE_ROWS, ['age', 'sex']], decimals: 0 },
  bodyfat: { rows: [...BUILD_ROWS, ['guide'], ['neckCm', 'waistCm', 'hipCm']], decimals: 1 },
  ideal_weight: { rows: BUILD_ROWS, decimals: 1 },
  calories: { rows: [...SIZE_ROWS, ['age', 'sex'], ['activityFactor']], decimals: 0 },
};

export const UNITS = {
  weightKg: 'kg',
  heightCm: 'cm',
  age: 'years',
  neckCm: 'cm',
  waistCm: 'cm',
  hipCm: 'cm',
};

/** 22.9, or 1,649 */
export const showValue = ({ kind, value }) => {
  const { decimals } = FORMS[kind];
  return value.toLocaleString('en-IN', {
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  });
};

export const activityOf = factor =>
  Object.keys(ACTIVITY_FACTORS).find(name => ACTIVITY_FACTORS[name] === factor);
