import { api, keptOffline, sending } from './api';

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
      transformResponse: ({ items }) => items,
      providesTags: ['Addresses'],
      ...keptOffline,
    }),
    addAddress: build.mutation(changing('post', '/addresses')),
    editAddress: build.mutation(changing('patch', '/addresses/:id')),
    deleteAddress: build.mutation(changing('delete', '/addresses/:id')),
  }),
});
