import { useAppointmentQuery } from '../api/appointments';
import { withKnown } from '../utilities/withKnown';
import { usePolling } from './usePolling';
import { useRefreshOnReturn } from './useRefreshOnReturn';

/** The query for one appointment. What a list has just shown outranks an older cached copy. */
export const useAppointment = (id, known) => {
  const query = useAppointmentQuery(id, usePolling());
  useRefreshOnReturn(query);
  const isBehind = query.currentData?.events.length < known?.events.length;
  return withKnown(isBehind ? { ...query, currentData: undefined } : query, known);
};
