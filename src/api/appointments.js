import { api, keptOffline, pagesOf, sending } from './api';

/** Puts the server's answer on the appointment's page at once. */
const showChanged = async (fields, { dispatch, queryFulfilled }) => {
  const { data: value } = await queryFulfilled.catch(() => ({}));
  if (value)
    dispatch(api.util.upsertQueryEntries([{ endpointName: 'appointment', arg: value.id, value }]));
};

const reading = { providesTags: ['Appointments'], ...keptOffline };

// A refusal refreshes these too: it means that the screen was out of date.
const changing = path => ({
  query: sending('post', path),
  onQueryStarted: showChanged,
  invalidatesTags: ['Appointments', 'Slots', 'Schedule', 'Doctors', 'LabPrices', 'Wallet'],
});

export const appointmentsApi = api.injectEndpoints({
  endpoints: build => ({
    appointments: build.infiniteQuery({ ...pagesOf('/appointments'), ...reading }),
    appointment: build.query({ query: id => `/appointments/${id}`, ...reading }),
    bookAppointment: build.mutation(changing('/appointments')),
    moveAppointment: build.mutation(changing('/appointments/:id/status')),
    rescheduleAppointment: build.mutation(changing('/appointments/:id/reschedule')),
    reminders: build.query({
      query: limit => ({ url: '/reminders', params: { limit } }),
      transformResponse: ({ items }) => items,
    }),
  }),
});

export const {
  useAppointmentQuery,
  useAppointmentsInfiniteQuery,
  useBookAppointmentMutation,
  useMoveAppointmentMutation,
  useRescheduleAppointmentMutation,
} = appointmentsApi;
