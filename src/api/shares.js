import { api, pagesOf, sending } from './api';

const invalidatesTags = ['Shares', 'Records'];

export const {
  useFamilyDoctorsQuery,
  useRevokeShareMutation,
  useShareRecordMutation,
  useSharesInfiniteQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    shares: build.infiniteQuery({
      ...pagesOf('/shares'),
      providesTags: ['Shares'],
      keepUnusedDataFor: 0,
    }),
    familyDoctors: build.query({
      query: () => '/me/doctors',
      transformResponse: ({ items }) => items,
    }),
    shareRecord: build.mutation({ query: sending('post', '/shares'), invalidatesTags }),
    revokeShare: build.mutation({ query: sending('delete', '/shares/:id'), invalidatesTags }),
  }),
});
