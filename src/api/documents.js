import { api } from './api';
import { itemsOf, sending } from './endpointParts';

export const { useSentDocumentsQuery, useWithdrawDocumentMutation } = api.injectEndpoints({
  endpoints: build => ({
    sentDocuments: build.query({
      query: appointmentId => `/appointments/${appointmentId}/documents`,
      transformResponse: itemsOf,
      providesTags: ['Records'],
    }),
    withdrawDocument: build.mutation({
      query: sending('delete', '/documents/:id'),
      invalidatesTags: ['Records'],
    }),
  }),
});
