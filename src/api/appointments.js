import { api } from './api';
import { handTo, itemsOf, keptOffline, onAnswer, pagesOf, sending } from './endpointParts';

const reading = { providesTags: ['Appointments'], ...keptOffline };

// A refusal refreshes these too: it means that the screen was out of date.
const changing = path => ({
  query: sending('post', path),
  onQueryStarted: onAnswer(appointment => handTo('appointment', [appointment])),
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
      transformResponse: itemsOf,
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
