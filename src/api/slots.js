import { api } from './api';

const itemsAt = url => ({
  query: params => ({ url, params }),
  transformResponse: ({ items }) => items,
  providesTags: ['Slots'],
});

export const { useSlotDaysQuery, useSlotsQuery } = api.injectEndpoints({
  endpoints: build => ({
    slots: build.query(itemsAt('/slots')),
    slotDays: build.query(itemsAt('/slots/days')),
  }),
});
