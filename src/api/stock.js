import { api, pagesOf, sending } from './api';

const withId = row => ({ ...row, id: row.medicineId });

/** Changes the row where it stands, so that a long list neither reloads nor moves under the clerk's finger. */
const showChanged = async (fields, { dispatch, getState, queryFulfilled }) => {
  const { data: changed } = await queryFulfilled.catch(() => ({}));
  const replaceRow = ({ pages }) => {
    const row = pages.flatMap(({ items }) => items).find(({ id }) => id === changed?.medicineId);
    if (row) Object.assign(row, changed);
  };
  for (const filter of api.util.selectCachedArgsForQuery(getState(), 'stock')) {
    dispatch(api.util.updateQueryData('stock', filter, replaceRow));
  }
};

export const { useChangeStockMutation, useStockInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    stock: build.infiniteQuery({
      ...pagesOf('/stock'),
      transformResponse: page => ({ ...page, items: page.items.map(withId) }),
      providesTags: ['Stock'],
    }),
    changeStock: build.mutation({
      query: sending('patch', '/stock/:medicineId'),
      onQueryStarted: showChanged,
    }),
  }),
});
