import { api } from './api';
import { itemsOf } from './endpointParts';

export const { useSlotDaysQuery, useSlotsQuery } = api.injectEndpoints({
  endpoints: build => ({
    slots: build.query({
      query: params => ({ url: '/slots', params }),
      transformResponse: itemsOf,
      providesTags: ['Slots'],
    }),
    slotDays: build.query({
      query: params => ({ url: '/slots/days', params }),
      providesTags: ['Slots'],
    }),
  }),
});
