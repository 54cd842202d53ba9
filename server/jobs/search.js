import { MINUTE } from '../../rules/time.js';
import { liveCatalogue } from '../operations/search/liveCatalogue.js';
import { MEDICINES } from '../queries/catalogues.js';
import { listCities } from '../queries/cities.js';

export const jobs = [
  {
    name: 'index the medicines before a search has to wait for it',
    every: MINUTE,
    run: async context => {
      const { market } = await liveCatalogue(context, MEDICINES);
      for (const { id } of await listCities(context.database)) await market(id);
    },
  },
];
