import { id, input, nullable, string } from '../http/schemas.js';
import { searchCity } from '../operations/search/searchCity.js';
import { LAB_TESTS } from '../queries/catalogues.js';
import { offers, resultsOf, searching } from './shapes/catalogue.js';

export const routes = [
  {
    method: 'GET',
    url: '/lab-tests',
    summary: 'Search tests and scans, with prices in the caller’s city',
    roles: ['patient'],
    query: input({}, searching),
    response: resultsOf({ id, name: string, kind: string, preparation: nullable(string), offers }),
    handle: (context, { caller, query }) => searchCity(context, caller, query, LAB_TESTS),
  },
];
