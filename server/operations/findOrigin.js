import { findCity } from '../queries/cities.js';

/** Where distances are measured from: the caller's position or, without one, the city's centre. */
export const findOrigin = async (db, { lat, lon, cityId }) => {
  if (lat !== undefined && lon !== undefined) return { kind: 'position', lat, lon };
  const city = await findCity(db, cityId);
  return city && { kind: 'city_centre', lat: city.lat, lon: city.lon };
};
