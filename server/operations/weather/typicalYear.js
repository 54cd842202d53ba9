import { readFileSync } from 'node:fs';

import Papa from 'papaparse';

// Monthly medians of the India Meteorological Department's daily temperature grid, 1991–2020,
// and of the Central Pollution Control Board's daily AQI bulletins of 2024.
const sheet = readFileSync(new URL('typical-weather.csv', import.meta.url), 'utf8');
const { data: MONTHS } = Papa.parse(sheet, {
  header: true,
  dynamicTyping: true,
  skipEmptyLines: true,
});

const monthsWith = (field, value) =>
  MONTHS.filter(month => month[field].toLowerCase() === value.toLowerCase());

/** A city's twelve `{ month, lowC, highC, aqi }`, found by its id or else its name, or none. */
export const typicalYear = ({ id, name }) => {
  const byId = monthsWith('cityId', id);
  return byId.length > 0 ? byId : monthsWith('name', name);
};
