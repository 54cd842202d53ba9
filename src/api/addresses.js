import { api } from './api';
import { itemsOf, keptOffline, sending } from './endpointParts';

const changing = (method, path) => ({
  query: sending(method, path),
  invalidatesTags: ['Addresses'],
});

export const {
  useAddAddressMutation,
  useAddressesQuery,
  useDeleteAddressMutation,
  useEditAddressMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    addresses: build.query({
      query: () => '/addresses',
      transformResponse: itemsOf,
      providesTags: ['Addresses'],
      ...keptOffline,
    }),
    addAddress: build.mutation(changing('post', '/addresses')),
    editAddress: build.mutation(changing('patch', '/addresses/:id')),
    deleteAddress: build.mutation(changing('delete', '/addresses/:id')),
  }),
});
