import { isAnyOf } from '@reduxjs/toolkit';

import { SECOND } from '../../rules/time';
import { metricsApi } from '../api/metrics';
import { metricDropped, metricQueued, metricRefused, metricSent } from '../reducers/unsentMetrics';
import { selectIsOnline } from '../selectors/device';
import { selectUnsentMetrics } from '../selectors/metrics';
import { selectIsPatient } from '../selectors/session';
import { isTimeToSync } from './moments';

const RETRY_WAIT = 30 * SECOND;

const { metrics, saveMetric } = metricsApi.endpoints;

/** Gives false after a failure that may pass. */
const send = async ({ id, memberId, kind, inputs, createdAt }, dispatch) => {
  const fields = { memberId, kind, inputs, createdAt, idempotencyKey: id };
  const { data, error } = await dispatch(saveMetric.initiate(fields, { track: false }));

  if (data) dispatch(metricSent({ id, metric: data }));
  // The member or the entry was deleted on another phone.
  else if (error.status === 404) dispatch(metricDropped({ id }));
  else if (error.status === 400) dispatch(metricRefused({ id, problem: error }));
  else return false;
  return true;
};

/** Sends saved results in order, and keeps the phone's copy of the history fresh. */
export const syncMetrics = listen => {
  listen({
    matcher: isAnyOf(isTimeToSync, metricQueued),
    effect: async (action, { cancelActiveListeners, delay, dispatch, getState, pause }) => {
      const next = () => selectUnsentMetrics(getState()).find(({ problem }) => !problem);
      // The newest run takes over. If it repeats a request that is under way, the key makes them one.
      cancelActiveListeners();
      while (selectIsOnline(getState()) && next()) {
        if (!(await pause(send(next(), dispatch)))) await delay(RETRY_WAIT);
      }
    },
  });

  listen({
    matcher: isTimeToSync,
    effect: (action, { dispatch, getState }) =>
      selectIsPatient(getState()) &&
      dispatch(metrics.initiate(undefined, { subscribe: false, forceRefetch: true })),
  });
};
