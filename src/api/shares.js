import { api } from './api';
import { itemsOf, pagesOf, sending } from './endpointParts';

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
      transformResponse: itemsOf,
    }),
    shareRecord: build.mutation({ query: sending('post', '/shares'), invalidatesTags }),
    revokeShare: build.mutation({ query: sending('delete', '/shares/:id'), invalidatesTags }),
  }),
});
