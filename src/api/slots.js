import { api } from './api';

export const { useSlotDaysQuery, useSlotsQuery } = api.injectEndpoints({
  endpoints: build => ({
    slots: build.query({
      query: params => ({ url: '/slots', params }),
      transformResponse: ({ items }) => items,
      providesTags: ['Slots'],
    }),
    slotDays: build.query({
      query: params => ({ url: '/slots/days', params }),
      providesTags: ['Slots'],
    }),
  }),
});
