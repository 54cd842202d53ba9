import { api } from './api';
import { itemsOf, onAnswer, sending } from './endpointParts';

const invalidatesTags = ['Schedule', 'Appointments', 'Doctors'];
const changingSlot = (method, path) => ({ query: sending(method, path), invalidatesTags });
const changingSchedule = (method, part) => ({
  query: sending(method, `/schedules/:ownerId/${part}`),
  onQueryStarted: onAnswer((schedule, { ownerId }) =>
    api.util.updateQueryData('schedule', ownerId, () => schedule)
  ),
  invalidatesTags,
});

export const {
  useAddLeaveMutation,
  useAddSlotMutation,
  useBlockTimeMutation,
  useRemoveLeaveMutation,
  useRemoveSlotMutation,
  useScheduleQuery,
  useScheduleTimesQuery,
  useSetHoursMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    schedule: build.query({
      query: ownerId => `/schedules/${ownerId}`,
      providesTags: ['Schedule', 'Slots'],
    }),
    scheduleTimes: build.query({
      query: ({ ownerId, date }) => ({ url: `/schedules/${ownerId}/times`, params: { date } }),
      transformResponse: itemsOf,
      providesTags: ['Schedule', 'Slots'],
    }),
    setHours: build.mutation(changingSchedule('put', 'hours')),
    addLeave: build.mutation(changingSchedule('post', 'leaves')),
    removeLeave: build.mutation(changingSchedule('delete', 'leaves/:id')),
    addSlot: build.mutation(changingSlot('post', '/slots')),
    blockTime: build.mutation(changingSlot('patch', '/slots/:id')),
    removeSlot: build.mutation(changingSlot('delete', '/slots/:id')),
  }),
});
