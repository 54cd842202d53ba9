import { createApi } from '@reduxjs/toolkit/query/react';

import { sendRequest } from './sendRequest';

/** Each resource adds its endpoints. A screen shows what is known at once, and asks again behind it. */
export const api = createApi({
  baseQuery: sendRequest,
  keepUnusedDataFor: 30 * 60,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  tagTypes: [
    'Addresses',
    'Appointments',
    'Doctors',
    'Holds',
    'LabPrices',
    'Me',
    'Medicines',
    'Members',
    'Metrics',
    'Notices',
    'Orders',
    'Partner',
    'Records',
    'Schedule',
    'Shares',
    'Slots',
    'Stock',
    'Tasks',
    'Wallet',
  ],
  endpoints: () => ({}),
});

/** Asks again for everything that is on a screen. */
export const refreshEverything = api.internalActions.onOnline;

/** Spread into a small query whose last answer a patient should still have after a cold start. */
export const keptOffline = { keepUnusedDataFor: Infinity, extraOptions: { isKeptOffline: true } };

/** The definition of an infinite query over a list. Its argument becomes the query string. */
export const pagesOf = url => ({
  query: ({ queryArg, pageParam }) => ({ url, params: { ...queryArg, after: pageParam } }),
  infiniteQueryOptions: { initialPageParam: null, getNextPageParam: ({ next }) => next },
});

/** A mutation's `query`. Fields that the path names, as in '/members/:id', fill it; the rest are sent. */
export const sending =
  (method, path) =>
  (fields = {}) => {
    const body = { ...fields };
    const url = path.replace(/:(\w+)/g, (_, name) => {
      delete body[name];
      return encodeURIComponent(fields[name]);
    });
    return { method, url, body };
  };
