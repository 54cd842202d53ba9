import { api } from './api';
import { keptOffline, pagesOf, sending } from './endpointParts';

export const { useNoticesInfiniteQuery, useReadNoticesMutation } = api.injectEndpoints({
  endpoints: build => ({
    notices: build.infiniteQuery({
      ...pagesOf('/notices'),
      providesTags: ['Notices'],
      ...keptOffline,
    }),
    readNotices: build.mutation({
      query: sending('post', '/notices/read'),
      invalidatesTags: ['Notices'],
    }),
  }),
});
