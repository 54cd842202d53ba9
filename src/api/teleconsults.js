import { api } from './api';
import { handTo, onAnswer, sending } from './endpointParts';

const HELD = ['Holds', 'Slots', 'Doctors', 'Wallet', 'Appointments'];

const changingHold = query => ({
  query,
  onQueryStarted: onAnswer(hold => handTo('hold', [hold])),
  invalidatesTags: HELD,
});

export const {
  useAvailabilityQuery,
  useGiveUpHoldMutation,
  useHoldQuery,
  useJoinCallMutation,
  usePlaceHoldMutation,
  useSetAvailabilityMutation,
  useUnpaidHoldQuery,
  useWaitingPatientsQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    // With no slot, it is a consultation that starts now.
    placeHold: build.mutation(
      changingHold(fields =>
        sending('post', fields.slotId ? '/holds' : '/doctors/:doctorId/holds')(fields)
      )
    ),
    giveUpHold: build.mutation(changingHold(sending('delete', '/holds/:id'))),
    // Payment happens outside the app, so reading a hold is how the app learns that it has ended.
    hold: build.query({
      query: id => `/holds/${id}`,
      onQueryStarted: onAnswer(({ status }) =>
        api.util.invalidateTags(status === 'held' ? [] : HELD)
      ),
    }),
    unpaidHold: build.query({
      query: () => '/holds',
      transformResponse: ({ items }) => items[0] ?? null,
      providesTags: ['Holds'],
    }),
    joinCall: build.mutation({ query: sending('post', '/appointments/:id/call') }),
    waitingPatients: build.query({
      query: () => '/waiting-patients',
      transformResponse: ({ items }) => items.map(({ appointmentId }) => appointmentId),
      providesTags: ['Appointments'],
    }),
    availability: build.query({ query: () => '/me/availability', providesTags: ['Appointments'] }),
    setAvailability: build.mutation({
      query: sending('put', '/me/availability'),
      onQueryStarted: onAnswer(availability =>
        api.util.updateQueryData('availability', undefined, () => availability)
      ),
    }),
  }),
});
