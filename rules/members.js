import { ageAt, indiaDate } from './time.js';

export const RELATIONS = ['self', 'spouse', 'child', 'parent', 'other'];
export const SEXES = ['male', 'female'];
export const HEIGHT_CM = { min: 50, max: 250 };
export const MAX_AGE = 120;
export const MAX_MEMBERS = 20;
export const MAX_ALLERGIES_LENGTH = 500;

export const isPossibleBirthDate = (dob, now) =>
  dob <= indiaDate(now) && ageAt(dob, now) <= MAX_AGE;

/** Whether a pharmacy or a desk would know who the patient is. */
export const isIntroduced = ({ name, dob, sex }) => Boolean(name && dob && sex);
