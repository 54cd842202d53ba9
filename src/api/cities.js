import { api } from './api';
import { itemsOf, keptOffline } from './endpointParts';

export const { useCitiesQuery } = api.injectEndpoints({
  endpoints: build => ({
    cities: build.query({
      query: () => '/cities',
      transformResponse: itemsOf,
      ...keptOffline,
    }),
  }),
});
