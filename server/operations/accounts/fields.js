import { Problem } from '../../../rules/Problem.js';
import { readMobile } from '../../../rules/typed.js';
import { findCity } from '../../queries/cities.js';

export const mobileFrom = text => {
  const phone = readMobile(text);
  if (!phone) throw new Problem('bad_phone');
  return phone;
};

export const assertKnownCity = async (db, cityId) => {
  if (cityId && !(await findCity(db, cityId))) throw new Problem('unknown_city');
};
