import { selectUnsentMetricCount } from './metrics';
import { selectWaitingUploadCount } from './records';

export const selectUnsentCount = state =>
  selectWaitingUploadCount(state) + selectUnsentMetricCount(state);

/** The time of the last sync shows only offline, so that an answer does not redraw every header. */
export const selectConnection = state => {
  const { isOnline, isServerFailing, syncedAt, clockOffset } = state.device;
  return {
    isOnline,
    isServerFailing,
    clockOffset,
    syncedAt: isOnline ? null : syncedAt,
    unsentCount: selectUnsentCount(state),
  };
};
