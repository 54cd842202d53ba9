import { api, sending } from './api';

export const { useSentDocumentsQuery, useWithdrawDocumentMutation } = api.injectEndpoints({
  endpoints: build => ({
    sentDocuments: build.query({
      query: appointmentId => `/appointments/${appointmentId}/documents`,
      transformResponse: ({ items }) => items,
      providesTags: ['Records'],
    }),
    withdrawDocument: build.mutation({
      query: sending('delete', '/documents/:id'),
      invalidatesTags: ['Records'],
    }),
  }),
});
