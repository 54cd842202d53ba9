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
