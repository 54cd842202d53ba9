import { api } from './api';
import { sending } from './endpointParts';

const LARGEST_PAGE = 200;

/**
 * All the family's metrics. An entry never changes and new ones come first, so pages are fetched only
 * until they and the phone's older entries add up to the server's total: usually one small page.
 */
const pullMetrics = async (arg, { getState }, options, send) => {
  const known = getState().metrics.items ?? [];
  const pullFrom = async (after, newer) => {
    const limit = after || known.length === 0 ? LARGEST_PAGE : undefined;
    const { data: page, error } = await send({ url: '/metrics', params: { after, limit } });
    if (error) return { error };

    const fetched = [...newer, ...page.items];
    if (!page.next) return { data: fetched };

    const all = [...fetched, ...known.filter(({ id }) => id < fetched.at(-1).id)];
    return all.length === page.total ? { data: all } : pullFrom(page.next, fetched);
  };
  return pullFrom(undefined, []);
};

const invalidatesTags = (answer, problem) => (problem?.status >= 500 ? [] : ['Metrics']);

export const metricsApi = api.injectEndpoints({
  endpoints: build => ({
    metrics: build.query({
      queryFn: pullMetrics,
      providesTags: ['Metrics'],
      structuralSharing: false,
    }),
    saveMetric: build.mutation({ query: sending('post', '/metrics'), invalidatesTags }),
    deleteMetric: build.mutation({ query: sending('delete', '/metrics/:id'), invalidatesTags }),
  }),
});

export const { useDeleteMetricMutation, useMetricsQuery } = metricsApi;
