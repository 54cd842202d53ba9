import { nullable, number, oneOf, string } from '../../http/schemas.js';

/** The fields that say where a hospital, a clinic or a lab is. */
export const whereabouts = {
  address: string,
  locality: nullable(string),
  lat: number,
  lon: number,
};

export const place = { type: string, name: string, phone: string, ...whereabouts };

export const distanceFrom = oneOf(['position', 'city_centre']);
