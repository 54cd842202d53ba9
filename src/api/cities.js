import { api, keptOffline } from './api';

export const { useCitiesQuery } = api.injectEndpoints({
  endpoints: build => ({
    cities: build.query({
      query: () => '/cities',
      transformResponse: ({ items }) => items,
      ...keptOffline,
    }),
  }),
});
