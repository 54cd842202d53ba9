import { api, keptOffline, sending } from './api';

/** Puts a saved member in the list at once, so that the next step can use it. */
const showSaved = async (fields, { dispatch, queryFulfilled }) => {
  const { data: saved } = await queryFulfilled.catch(() => ({}));
  if (!saved) return;
  dispatch(
    api.util.updateQueryData('members', undefined, members => {
      const index = members.findIndex(({ id }) => id === saved.id);
      members[index < 0 ? members.length : index] = saved;
    })
  );
};

const saving = { onQueryStarted: showSaved, invalidatesTags: ['Members'] };

export const { useAddMemberMutation, useEditMemberMutation, useMembersQuery } = api.injectEndpoints(
  {
    endpoints: build => ({
      members: build.query({
        query: () => '/members',
        transformResponse: ({ items }) => items,
        providesTags: ['Members'],
        ...keptOffline,
      }),
      addMember: build.mutation({ query: sending('post', '/members'), ...saving }),
      editMember: build.mutation({ query: sending('patch', '/members/:id'), ...saving }),
    }),
  }
);
