import { api, keptOffline } from './api';

export const { useOperatorQuery } = api.injectEndpoints({
  endpoints: build => ({ operator: build.query({ query: () => '/operator', ...keptOffline }) }),
});
