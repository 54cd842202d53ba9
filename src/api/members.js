import { api } from './api';
import { itemsOf, keptOffline, onAnswer, sending } from './endpointParts';

/** Puts a saved member in the list at once, so that the next step can use it. */
const showSaved = saved =>
  api.util.updateQueryData('members', undefined, members => {
    const index = members.findIndex(({ id }) => id === saved.id);
    members[index < 0 ? members.length : index] = saved;
  });

const saving = { onQueryStarted: onAnswer(showSaved), invalidatesTags: ['Members'] };

export const membersApi = api.injectEndpoints({
  endpoints: build => ({
    members: build.query({
      query: () => '/members',
      transformResponse: itemsOf,
      providesTags: ['Members'],
      ...keptOffline,
    }),
    addMember: build.mutation({ query: sending('post', '/members'), ...saving }),
    editMember: build.mutation({ query: sending('patch', '/members/:id'), ...saving }),
    deleteMember: build.mutation({
      query: sending('delete', '/members/:id'),
      invalidatesTags: ['Members', 'Records', 'Appointments', 'Metrics', 'Orders'],
    }),
  }),
});

export const {
  useAddMemberMutation,
  useDeleteMemberMutation,
  useEditMemberMutation,
  useMembersQuery,
} = membersApi;
