import { api } from './api';
import { itemsOf, onAnswer, pagesOf, sending } from './endpointParts';

const withId = row => ({ ...row, id: row.medicineId });

/** Changes the row where it stands, so that a long list neither reloads nor moves under the clerk's finger. */
const showChanged = changed => (dispatch, getState) => {
  const replaceRow = ({ pages }) => {
    const row = pages.flatMap(itemsOf).find(({ id }) => id === changed.medicineId);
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
      onQueryStarted: onAnswer(showChanged),
    }),
  }),
});
