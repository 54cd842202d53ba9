/** What a result means. A scale's bands lie between its edges; the outer two only bound a drawing. */
import { roundTo } from './calculators.js';
import { ageAt } from './time.js';

const ADULT_AGE = 18;

export const BMI_SCALE = {
  bands: ['underweight', 'normal', 'overweight', 'obese'],
  edges: [12, 18.5, 25, 30, 40],
};

const FAT_BANDS = ['low', 'fit', 'average', 'high'];
const FAT_SCALES = {
  male: { bands: FAT_BANDS, edges: [0, 6, 18, 25, 45] },
  female: { bands: FAT_BANDS, edges: [5, 14, 25, 32, 50] },
};

export const weightAtBmi = (bmi, heightCm) => roundTo(bmi * (heightCm / 100) ** 2, 1);

const SCALES = {
  bmi: () => BMI_SCALE,
  bodyfat: ({ sex }) => FAT_SCALES[sex],
};

/** By the age that went into the formula or, since BMI takes none, the birth date, or the relation. */
export const isForChild = ({ inputs, createdAt }, { dob, relation } = {}) => {
  const age = inputs.age ?? (dob ? ageAt(dob, createdAt) : null);
  return age === null ? relation === 'child' : age < ADULT_AGE;
};

/** The scale that judges a metric, if any does. None judges a child. */
export const scaleFor = (metric, member) =>
  isForChild(metric, member) ? undefined : SCALES[metric.kind]?.(metric.inputs);

export const bandOn = ({ bands, edges }, value) =>
  bands[edges.slice(1, -1).filter(edge => value >= edge).length];
