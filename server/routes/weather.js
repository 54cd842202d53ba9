import { ROLES } from '../../rules/accounts.js';
import {
  arrayOf,
  cityId,
  date,
  input,
  instant,
  integer,
  nullable,
  number,
  oneOf,
  output,
  string,
} from '../http/schemas.js';
import { readWeather } from '../operations/weather/readWeather.js';

const day = { date, tempC: nullable(number), aqi: nullable(integer), condition: nullable(string) };
const source = nullable(oneOf(['reading', 'typical']));

export const routes = [
  {
    method: 'GET',
    url: '/weather',
    summary: 'A city’s temperature and air quality: now, in the days ahead, and in a typical year',
    roles: ROLES,
    query: input({ cityId }),
    response: output({
      cityId: string,
      ...day,
      tempSource: source,
      tempAt: nullable(instant),
      aqiSource: source,
      aqiAt: nullable(instant),
      updatedAt: nullable(instant),
      forecast: arrayOf(output(day)),
      typical: arrayOf(output({ month: integer, lowC: number, highC: number, aqi: integer })),
    }),
    handle: (context, { query }) => readWeather(context, query.cityId),
  },
];
