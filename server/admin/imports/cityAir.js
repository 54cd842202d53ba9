import { MAX_AQI, READING_LIFETIME } from '../../../rules/weather.js';

const FEWEST_POLLUTANTS = 3;
const PARTICLES = ['PM2.5', 'PM10'];

const groupsOf = (items, keyOf) => {
  const groups = new Map(items.map(item => [keyOf(item), []]));
  for (const item of items) groups.get(keyOf(item)).push(item);
  return [...groups.values()];
};

const isEnough = report => {
  const pollutants = new Set(report.map(({ pollutant }) => pollutant));
  return pollutants.size >= FEWEST_POLLUTANTS && PARTICLES.some(name => pollutants.has(name));
};

const stationAqi = report => Math.min(MAX_AQI, Math.max(...report.map(row => row.subIndex)));

/** Each station counts once, by its latest report, unless that is a day behind the city's newest. */
const cityReading = reports => {
  const newestFirst = reports.toSorted(([a], [b]) => b.time - a.time);
  const [[{ cityId, time }]] = newestFirst;
  const counted = groupsOf(newestFirst, ([row]) => row.station)
    .map(([latest]) => latest)
    .filter(([row]) => time - row.time < READING_LIFETIME);

  const sum = counted.reduce((total, report) => total + stationAqi(report), 0);
  return { cityId, time, aqi: Math.round(sum / counted.length), rowCount: counted.flat().length };
};

/**
 * Each city's `{ cityId, time, aqi, rowCount }`, from `{ cityId, station, time, pollutant, subIndex }`.
 * A report is one station's rows of one time.
 */
export const cityAir = rows => {
  const reports = groupsOf(rows, row => JSON.stringify([row.cityId, row.station, row.time]));
  return groupsOf(reports.filter(isEnough), ([row]) => row.cityId).map(cityReading);
};
