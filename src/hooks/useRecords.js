import { useSelector } from 'react-redux';

import { useRecordChangesQuery } from '../api/records';
import { selectRecords, selectRecordsById } from '../selectors/records';

/** All the family's records, from the phone's copy, in the shape of a query. */
export const useRecords = () => {
  const { error, isFetching, refetch } = useRecordChangesQuery();
  const data = useSelector(selectRecords);
  return { data, currentData: data, error, isFetching, refetch };
};

export const useRecord = id => useSelector(state => selectRecordsById(state).get(id));
