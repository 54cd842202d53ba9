import { ROLES } from '../../rules/accounts.js';
import { listOf, number, output, string } from '../http/schemas.js';
import { listCities } from '../queries/cities.js';

export const routes = [
  {
    method: 'GET',
    url: '/cities',
    summary: 'Every city that Kushal serves',
    roles: ROLES,
    response: listOf(output({ id: string, name: string, lat: number, lon: number })),
    handle: async ({ database }) => ({ items: await listCities(database), next: null }),
  },
];
