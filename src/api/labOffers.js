import { api } from './api';

export const { useLabOffersQuery } = api.injectEndpoints({
  endpoints: build => ({
    labOffers: build.query({
      query: ({ testId, ...params }) => ({ url: `/lab-tests/${testId}/prices`, params }),
      providesTags: ['LabPrices'],
    }),
  }),
});
