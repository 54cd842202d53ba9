import { addDays, before, indiaDate, MINUTE } from '../../rules/time.js';
import { importRows } from './sheets.js';

// Now, then five days ahead. Lucknow has none, and so shows its typical figures.
const DAYS = {
  blr: {
    temps: [27, 28, 28, 26, 24, 26],
    aqis: [84, 92, 118, 96, 46, 63],
    skies: ['Partly cloudy', 'Clear', 'Haze', 'Cloudy', 'Rain', 'Partly cloudy'],
  },
  del: {
    temps: [13, 17, 18, 16, 19, 20],
    aqis: [342, 368, 412, 287, 194, 236],
    skies: ['Fog', 'Fog', 'Haze', 'Rain', 'Windy', 'Clear'],
  },
};

/** Made-up readings and forecasts, fresh at each start. */
export const loadWeather = context => {
  const now = context.clock.now();
  const timeOf = day =>
    day === 0 ? before(now, 15 * MINUTE).toISOString() : `${addDays(indiaDate(now), day)} 12:00`;

  const rows = Object.entries(DAYS).flatMap(([city, { temps, aqis, skies }]) =>
    skies.map((condition, day) => ({
      city,
      time: timeOf(day),
      'temp c': temps[day],
      aqi: aqis[day],
      condition,
    }))
  );
  return importRows(context, 'weather', rows);
};
