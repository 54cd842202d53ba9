import { cityAround } from '../../../../rules/weather.js';
import { listCities } from '../../../queries/cities.js';
import { dateTime, dayFirst } from '../cells/dates.js';
import { decimal } from '../cells/numbers.js';
import { choice, plain } from '../cells/text.js';
import { cityAir } from '../cityAir.js';
import { mergeRows } from '../mergeRows.js';
import { POSITION_COLUMNS } from '../places.js';
import { WEATHER_TABLE } from '../weatherTable.js';

const POLLUTANTS = ['PM2.5', 'PM10', 'NO2', 'SO2', 'CO', 'OZONE', 'NH3', 'Pb'];
const NEVER = /(?!)/;

const citiesNamed = async tx => {
  const cities = (await listCities(tx)).map(city => ({ ...city, name: plain(city.name) }));
  return cell => cities.filter(({ name }) => name === plain(cell));
};

const subIndexOrNull = cell => (/^(n\/?a|-)?$/i.test(cell) ? null : decimal(0, 999)(cell));

/** India has more than one Aurangabad, so a station must also lie in the city that it names. */
const cityOf = ({ namesakes, lat, lon }) => {
  if (lat && lon) return cityAround({ lat, lon }, namesakes);
  return namesakes.length === 1 ? namesakes[0] : undefined;
};

/** The Central Pollution Control Board's export: a row for each pollutant of each station. */
export const kind = {
  name: 'cpcb',
  wholeFile: true,
  columns: [
    { heading: 'city', field: 'namesakes', prepare: citiesNamed },
    { heading: 'station', read: plain },
    { heading: 'last_update', field: 'time', prepare: dayFirst(dateTime) },
    ...POSITION_COLUMNS.map(column => ({ ...column, optional: true })),
    { heading: 'pollutant_id', field: 'pollutant', read: choice(POLLUTANTS, { o3: 'OZONE' }) },
    { heading: 'pollutant_avg', field: 'subIndex', blank: NEVER, read: subIndexOrNull },
  ],
  passesOver: ({ namesakes, subIndex }) => namesakes?.length === 0 || subIndex === null,
  save: async (tx, rows, { now, tally }) => {
    for (const row of rows.filter(({ time }) => time > now)) {
      tally.refuse(row, 'last_update is in the future: write dates with the day first');
    }
    const past = rows.filter(({ time }) => time <= now);
    const placed = past.map(row => ({ ...row, cityId: cityOf(row)?.id }));
    const air = cityAir(placed.filter(({ cityId }) => cityId));

    tally.passOver(air.reduce((left, { rowCount }) => left - rowCount, past.length));
    const readings = air.map(reading => ({ ...reading, isForecast: false }));
    await mergeRows(tx, WEATHER_TABLE, readings, tally);
  },
};
