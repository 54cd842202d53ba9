import { api, keptOffline, pagesOf, sending } from './api';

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
