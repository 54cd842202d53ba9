import { createSlice, original } from '@reduxjs/toolkit';

import { membersApi } from '../api/members';
import { metricsApi } from '../api/metrics';
import { metricSent } from './unsentMetrics';

const without = (state, field, value) =>
  original(state).items?.filter(item => item[field] !== value);

const dropBy = field => (state, action) => {
  state.items = without(state, field, action.meta.arg.originalArgs.id);
};

/** The phone's copy of all the family's saved results. It has no `items` until the first answer. */
export const metrics = createSlice({
  name: 'metrics',
  initialState: {},
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(metricSent, (state, { payload: { metric } }) => {
        state.items = [metric, ...(without(state, 'id', metric.id) ?? [])];
      })
      .addMatcher(metricsApi.endpoints.metrics.matchFulfilled, (state, { payload }) => {
        const known = original(state).items;
        const isSame =
          known?.length === payload.length && known.every(({ id }, i) => id === payload[i].id);
        // An unchanged list is not sealed and written again.
        if (!isSame) state.items = payload;
      })
      .addMatcher(metricsApi.endpoints.deleteMetric.matchFulfilled, dropBy('id'))
      .addMatcher(membersApi.endpoints.deleteMember.matchFulfilled, dropBy('memberId')),
});
