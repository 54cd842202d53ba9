import { api, pagesOf, sending } from './api';

/** Hands the orders in an answer to their own pages, which then draw without waiting. */
const sharing =
  ordersIn =>
  async (arg, { dispatch, queryFulfilled }) => {
    const { data } = await queryFulfilled.catch(() => ({}));
    if (!data) return;
    const entryFor = value => ({ endpointName: 'order', arg: value.id, value });
    dispatch(api.util.upsertQueryEntries(ordersIn(data).map(entryFor)));
  };

const changing = {
  onQueryStarted: sharing(order => [order]),
  invalidatesTags: ['Orders', 'Wallet', 'Notices'],
};

export const {
  useMoveOrderMutation,
  useOrderQuery,
  useOrdersInfiniteQuery,
  usePlaceOrderMutation,
  useRepeatOrdersQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    orders: build.infiniteQuery({
      ...pagesOf('/orders'),
      onQueryStarted: sharing(({ pages }) => pages.flatMap(page => page.items)),
      providesTags: ['Orders'],
    }),
    order: build.query({ query: id => `/orders/${id}`, providesTags: ['Orders'] }),
    repeatOrders: build.query({
      query: () => '/orders/repeats',
      transformResponse: ({ items }) => items,
      providesTags: ['Orders'],
    }),
    placeOrder: build.mutation({ query: sending('post', '/orders'), ...changing }),
    moveOrder: build.mutation({ query: sending('post', '/orders/:id/status'), ...changing }),
  }),
});

/** What is cached of an order, without asking for it. */
export const useKnownOrder = api.endpoints.order.useQueryState;
