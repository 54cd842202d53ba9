import { distanceKm, isInCity } from './distance.js';
import { DAY } from './time.js';

export const READING_LIFETIME = DAY;
export const FORECAST_DAYS = 5;
export const MAX_AQI = 500;

/** The Central Pollution Control Board's bands. */
export const AQI_BANDS = [
  { name: 'good', from: 0, to: 50 },
  { name: 'satisfactory', from: 51, to: 100 },
  { name: 'moderate', from: 101, to: 200 },
  { name: 'poor', from: 201, to: 300 },
  { name: 'veryPoor', from: 301, to: 400 },
  { name: 'severe', from: 401, to: MAX_AQI },
];

export const aqiBand = aqi => AQI_BANDS.findLast(({ from }) => aqi >= from).name;

/** The nearest of these cities, unless the place is too far away to be part of any. */
export const cityAround = (place, cities) =>
  cities
    .filter(city => isInCity(place, city))
    .sort((a, b) => distanceKm(place, a) - distanceKm(place, b))[0];
