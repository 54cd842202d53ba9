import { api } from './api';
import { handTo, itemsOf, onAnswer, pagesOf, sending } from './endpointParts';

const changing = {
  onQueryStarted: onAnswer(order => handTo('order', [order])),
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
      onQueryStarted: onAnswer(({ pages }) => handTo('order', pages.flatMap(itemsOf))),
      providesTags: ['Orders'],
    }),
    order: build.query({ query: id => `/orders/${id}`, providesTags: ['Orders'] }),
    repeatOrders: build.query({
      query: () => '/orders/repeats',
      transformResponse: itemsOf,
      providesTags: ['Orders'],
    }),
    placeOrder: build.mutation({ query: sending('post', '/orders'), ...changing }),
    moveOrder: build.mutation({ query: sending('post', '/orders/:id/status'), ...changing }),
  }),
});

/** What is cached of an order, without asking for it. */
export const useKnownOrder = api.endpoints.order.useQueryState;
