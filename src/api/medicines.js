import { api } from './api';
import { pagesOf } from './endpointParts';

/** The server knows the city. Each query names it too, which keeps one city's answers from another's. */
export const { useCartPricesQuery, useMedicineQuery, useMedicinesInfiniteQuery } =
  api.injectEndpoints({
    endpoints: build => ({
      medicines: build.infiniteQuery({ ...pagesOf('/medicines'), providesTags: ['Medicines'] }),
      medicine: build.query({
        query: ({ id, ...params }) => ({ url: `/medicines/${id}`, params }),
        providesTags: ['Medicines'],
      }),
      cartPrices: build.query({
        query: params => ({ url: '/pharmacies', params }),
        transformResponse: ({ items, ...rest }, meta, asked) => ({
          ...rest,
          pharmacies: items,
          asked,
        }),
        providesTags: ['Medicines'],
      }),
    }),
  });
