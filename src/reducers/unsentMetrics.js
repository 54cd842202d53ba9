import { createSlice } from '@reduxjs/toolkit';

import { wipeOnSignOut } from './wipeOnSignOut';

const drop = (state, { payload }) => {
  state.items = state.items.filter(({ id }) => id !== payload.id);
};

/**
 * Saved results that the server does not have yet: metrics with an `ownerId` and, if it refused one,
 * a `problem`. The id is also the request's idempotency key.
 */
export const unsentMetrics = createSlice({
  name: 'unsentMetrics',
  initialState: { items: [], userId: null },
  reducers: {
    metricQueued: (state, { payload }) => {
      state.items.push({ ...payload, isUnsent: true });
    },
    metricRefused: (state, { payload: { id, problem } }) => {
      state.items = state.items.map(entry => (entry.id === id ? { ...entry, problem } : entry));
    },
    metricSent: drop,
    metricDropped: drop,
  },
  extraReducers: wipeOnSignOut,
});

export const { metricDropped, metricQueued, metricRefused, metricSent } = unsentMetrics.actions;
