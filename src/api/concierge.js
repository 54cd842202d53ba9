import { api } from './api';
import { pagesOf, sending } from './endpointParts';

const changing = path => ({ query: sending('post', path), invalidatesTags: ['Tasks'] });

export const { useClaimVisitMutation, useConciergeVisitsInfiniteQuery, useMarkTaskMutation } =
  api.injectEndpoints({
    endpoints: build => ({
      conciergeVisits: build.infiniteQuery({
        ...pagesOf('/concierge-visits'),
        providesTags: ['Tasks'],
      }),
      claimVisit: build.mutation(changing('/concierge-visits/:id/claim')),
      markTask: build.mutation(changing('/concierge-tasks/:id/status')),
    }),
  });
