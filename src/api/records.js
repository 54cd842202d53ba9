import { api } from './api';
import { itemsOf, sending } from './endpointParts';

const changesSince = async (since, send) => {
  const { data, error } = await send({ url: '/records/changes', params: { since } });
  if (error) return { error };
  if (!data.hasMore) return { data };

  const rest = await changesSince(data.revision, send);
  return rest.error ? rest : { data: { ...rest.data, items: [...data.items, ...rest.data.items] } };
};

/**
 * What the phone's copy of the records lacks. Deletions leave no trace but a lower total, and only
 * then is everything fetched again.
 */
const pullChanges = async (arg, { getState }, options, send) => {
  const { items, revision } = getState().records;
  const changes = await changesSince(revision ?? 0, send);
  if (changes.error) return changes;

  const ids = new Set([...items, ...changes.data.items].map(({ id }) => id));
  if (ids.size === changes.data.total) return changes;

  const whole = await changesSince(0, send);
  return whole.error ? whole : { data: { ...whole.data, isWhole: true } };
};

const invalidatesTags = ['Records', 'Appointments'];

export const recordsApi = api.injectEndpoints({
  endpoints: build => ({
    recordChanges: build.query({
      queryFn: pullChanges,
      providesTags: ['Records'],
      structuralSharing: false,
    }),
    record: build.query({ query: id => `/records/${id}`, keepUnusedDataFor: 0 }),
    recordReads: build.query({
      query: id => `/records/${id}/reads`,
      transformResponse: itemsOf,
    }),
    // A link serves one download, so it is never answered from the cache.
    recordLink: build.mutation({
      query: ({ id, copy }) => ({ url: `/records/${id}/link`, params: { copy } }),
    }),
    editRecord: build.mutation({ query: sending('patch', '/records/:id'), invalidatesTags }),
    deleteRecord: build.mutation({ query: sending('delete', '/records/:id'), invalidatesTags }),
  }),
});

export const {
  useDeleteRecordMutation,
  useEditRecordMutation,
  useRecordChangesQuery,
  useRecordQuery,
  useRecordReadsQuery,
} = recordsApi;
