import { api } from './api';
import { pagesOf } from './endpointParts';

/** The server knows the city. Each query names it too, which keeps one city's answers from another's. */
export const { useLabOffersQuery, useLabTestsInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    labTests: build.infiniteQuery(pagesOf('/lab-tests')),
    labOffers: build.query({
      query: ({ testId, ...params }) => ({ url: `/lab-tests/${testId}/prices`, params }),
      providesTags: ['LabPrices'],
    }),
  }),
});
