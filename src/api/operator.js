import { api } from './api';
import { keptOffline } from './endpointParts';

export const { useOperatorQuery } = api.injectEndpoints({
  endpoints: build => ({ operator: build.query({ query: () => '/operator', ...keptOffline }) }),
});
