import { refuse } from '../Refusal.js';

const KEY = ['cityId', 'isForecast', 'time'];

export const FIGURES = ['tempC', 'aqi', 'condition'];

/** Where `mergeRows` puts both the `weather` and the `cpcb` import. */
export const WEATHER_TABLE = {
  table: 'weather',
  key: KEY,
  fields: [...KEY, ...FIGURES],
  complete: (row, stored) => {
    if (FIGURES.every(name => row[name] == null)) refuse('it has no temp c, aqi or condition');
    // The stored Date itself, since an equal one would count as a change.
    return stored && { time: stored.time };
  },
};
