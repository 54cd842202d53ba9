import { found } from '../../../rules/Problem.js';
import { indiaDate } from '../../../rules/time.js';
import { findCity } from '../../queries/cities.js';
import { typicalYear } from './typicalYear.js';

const bestOf = (reading, at, typical) => {
  if (reading != null) return { value: reading, source: 'reading', at };
  return { value: typical ?? null, source: typical == null ? null : 'typical', at: null };
};

/** Temperature and AQI each fall back on the month's typical figure, and say when they have. */
export const readWeather = async ({ database, clock, weather }, cityId) => {
  const now = clock.now();
  const [city, current] = await Promise.all([
    findCity(database, cityId),
    weather.current(cityId, now),
  ]);
  const { updatedAt = null, tempAt = updatedAt, aqiAt = updatedAt } = current;

  const date = indiaDate(now);
  const typical = typicalYear(found(city));
  const usual = typical.find(({ month }) => month === Number(date.slice(5, 7)));
  const temp = bestOf(current.tempC, tempAt, usual && (usual.lowC + usual.highC) / 2);
  const air = bestOf(current.aqi, aqiAt, usual?.aqi);

  return {
    cityId,
    date,
    tempC: temp.value,
    tempSource: temp.source,
    tempAt: temp.at,
    aqi: air.value,
    aqiSource: air.source,
    aqiAt: air.at,
    condition: current.condition ?? null,
    updatedAt,
    forecast: current.forecast ?? [],
    typical,
  };
};
