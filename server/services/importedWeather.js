import { addDays, before, indiaDate, indiaInstant } from '../../rules/time.js';
import { FORECAST_DAYS, READING_LIFETIME } from '../../rules/weather.js';
import { listForecastDays, listReadings } from '../queries/weather.js';

/**
 * The weather interface, over the operator's imports. `current(cityId, now)` gives whatever is known
 * of `{ tempC, aqi, condition, updatedAt, tempAt, aqiAt, forecast: [{ date, tempC, aqi, condition }] }`.
 */
export const createImportedWeather = database => ({
  current: async (cityId, now) => {
    const startOfDay = days => indiaInstant(addDays(indiaDate(now), days));
    const daysAhead = { from: startOfDay(1), before: startOfDay(1 + FORECAST_DAYS) };
    const [readings, forecast] = await Promise.all([
      listReadings(database, cityId, { after: before(now, READING_LIFETIME), until: now }),
      listForecastDays(database, cityId, daysAhead),
    ]);

    const newestWith = field => readings.find(reading => reading[field] !== null) ?? {};
    const { tempC, time: tempAt } = newestWith('tempC');
    const { aqi, time: aqiAt } = newestWith('aqi');
    const sky = newestWith('condition');
    // Last night's fog does not describe this afternoon's temperature.
    const condition = sky.time < tempAt ? undefined : sky.condition;
    return { tempC, tempAt, aqi, aqiAt, condition, updatedAt: readings[0]?.time, forecast };
  },
});
