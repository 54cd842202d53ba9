import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { fetchPassingFile } from '../actions/fetchRecordFile';
import { useServices } from '../services/ServicesContext';
import { useFetchedFile } from './useFetchedFile';

/** A record's 'view' or 'thumbnail' for staff, whose device keeps it only while it shows. */
export const usePassingFile = (recordId, copy) => {
  const dispatch = useDispatch();
  const { files } = useServices();
  const release = useCallback(({ path }) => files.remove(path), [files]);
  return useFetchedFile(recordId, () => dispatch(fetchPassingFile(recordId, copy)), release);
};
