import { MAX_AQI } from '../../../../rules/weather.js';
import { lockStoredRows } from '../../../queries/imports.js';
import { dateTime, dayFirst } from '../cells/dates.js';
import { decimal, whole } from '../cells/numbers.js';
import { knownCity } from '../cells/references.js';
import { text } from '../cells/text.js';
import { mergeRows } from '../mergeRows.js';
import { FIGURES, WEATHER_TABLE } from '../weatherTable.js';

const celsius = cell => decimal(-60, 60)(cell.replace(/ ?(°? ?C|°|℃)$/i, ''));

const repeats = (row, forecast) =>
  forecast !== undefined && FIGURES.every(name => (row[name] ?? forecast[name]) === forecast[name]);

export const kind = {
  name: 'weather',
  key: ['cityId', 'time'],
  columns: [
    { heading: 'city', field: 'cityId', aliases: ['city id'], prepare: knownCity },
    { heading: 'time', aliases: ['date time', 'date'], prepare: dayFirst(dateTime) },
    {
      heading: 'temp c',
      field: 'tempC',
      aliases: ['temperature c', 'temperature', 'temp'],
      optional: true,
      read: celsius,
    },
    { heading: 'aqi', optional: true, read: whole(0, MAX_AQI) },
    { heading: 'condition', optional: true, read: text(60) },
  ],
  save: async (tx, rows, { now, tally }) => {
    // Yesterday's file, run again today, must not turn its forecasts into readings.
    const asForecasts = rows.map(row => ({ ...row, isForecast: true }));
    const forecasts = await lockStoredRows(tx, WEATHER_TABLE, asForecasts);
    const marked = rows.map((row, i) => ({
      ...row,
      isForecast: row.time > now || repeats(row, forecasts[i]),
    }));
    await mergeRows(tx, WEATHER_TABLE, marked, tally);
  },
};
