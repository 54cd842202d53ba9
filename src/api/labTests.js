import { api, pagesOf } from './api';

/** Takes `{ q, cityId }`. The server knows the city; naming it keeps each city's answers apart. */
export const { useLabTestsInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({ labTests: build.infiniteQuery(pagesOf('/lab-tests')) }),
});
