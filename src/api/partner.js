import { api } from './api';
import { pagesOf, sending } from './endpointParts';

/** The switch moves at once, and goes back if the server refuses. */
const showSwitched = ({ offer }, { dispatch, queryFulfilled }) => {
  const patch = dispatch(
    api.util.updateQueryData('partner', undefined, partner => ({ ...partner, offer }))
  );
  queryFulfilled.catch(patch.undo);
};

export const {
  useOwnDoctorsInfiniteQuery,
  useOwnLabPricesInfiniteQuery,
  usePartnerQuery,
  useSetFeesMutation,
  useSetLabPriceMutation,
  useSetOfferMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    partner: build.query({ query: () => '/partner', providesTags: ['Partner'] }),
    setOffer: build.mutation({
      query: sending('patch', '/partner'),
      onQueryStarted: showSwitched,
      invalidatesTags: ['Partner', 'Stock', 'LabPrices'],
    }),
    ownDoctors: build.infiniteQuery({ ...pagesOf('/partner/doctors'), providesTags: ['Doctors'] }),
    setFees: build.mutation({
      query: sending('patch', '/partner/doctors/:id'),
      invalidatesTags: ['Doctors'],
    }),
    ownLabPrices: build.infiniteQuery({
      ...pagesOf('/partner/lab-prices'),
      providesTags: ['LabPrices'],
    }),
    setLabPrice: build.mutation({
      query: sending('put', '/partner/lab-prices/:id'),
      invalidatesTags: ['LabPrices'],
    }),
  }),
});
