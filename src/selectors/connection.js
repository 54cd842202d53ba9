/** The time of the last sync shows only offline, so that an answer does not redraw every header. */
export const selectConnection = ({
  device: { isOnline, isServerFailing, syncedAt, clockOffset },
}) => ({
  isOnline,
  isServerFailing,
  clockOffset,
  syncedAt: isOnline ? null : syncedAt,
  unsentCount: 0,
});
