import { refuse } from '../Refusal.js';
import { decimal } from './cells/numbers.js';

const degrees = (most, side) => cell =>
  decimal(-most, most)(cell.replace(new RegExp(` ?°? ?${side}?$`, 'i'), ''));

export const POSITION_COLUMNS = [
  { heading: 'lat', aliases: ['latitude'], read: degrees(90, 'N') },
  { heading: 'lon', aliases: ['longitude', 'long', 'lng'], read: degrees(180, 'E') },
];

const isAroundIndia = (lat, lon) => lat >= 6 && lat <= 38 && lon >= 68 && lon <= 98;

export const assertNotSwapped = ({ lat, lon }) => {
  if (isAroundIndia(lon, lat)) refuse('lat and lon are the wrong way round');
};
