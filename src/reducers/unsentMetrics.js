import { createSlice } from '@reduxjs/toolkit';

const dropBy = field => (state, action) => {
  state.items = state.items.filter(entry => entry[field] !== action.payload[field]);
};

/**
 * Saved results that the server does not have yet: metrics with an `ownerId` and, if it refused one,
 * a `problem`. The id is also the request's idempotency key. A 401 leaves them for their owner's return.
 */
export const unsentMetrics = createSlice({
  name: 'unsentMetrics',
  initialState: { items: [] },
  reducers: {
    metricQueued: (state, { payload }) => {
      state.items.push({ ...payload, isUnsent: true });
    },
    metricRefused: (state, { payload: { id, problem } }) => {
      state.items = state.items.map(entry => (entry.id === id ? { ...entry, problem } : entry));
    },
    metricSent: dropBy('id'),
    metricDropped: dropBy('id'),
    ownerSignedOut: dropBy('ownerId'),
  },
});

export const { metricDropped, metricQueued, metricRefused, metricSent, ownerSignedOut } =
  unsentMetrics.actions;
