import { createSelector } from '@reduxjs/toolkit';

import { selectUser } from './session';

/** Only those of whoever is signed in. */
export const selectUnsentMetrics = createSelector(
  [({ unsentMetrics }) => unsentMetrics.items, selectUser],
  (entries, user) => entries.filter(({ ownerId }) => ownerId === user?.id)
);

export const selectUnsentMetricCount = state => selectUnsentMetrics(state).length;

/** A member's results, sent or not, latest first. */
export const selectMetricsOf = createSelector(
  [selectUnsentMetrics, ({ metrics }) => metrics.items, (state, memberId) => memberId],
  (unsent, sent, memberId) =>
    [...unsent, ...(sent ?? [])]
      .filter(metric => metric.memberId === memberId)
      .sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? 1 : -1))
);

export const selectHasFetchedMetrics = ({ metrics }) => metrics.items !== undefined;
