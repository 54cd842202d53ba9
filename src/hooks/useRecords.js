import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { fetchKeptFile } from '../actions/fetchRecordFile';
import { useRecordChangesQuery } from '../api/records';
import { uploadRemoved, uploadRetried } from '../reducers/uploads';
import { selectRecords, selectRecordsById, selectUploads } from '../selectors/records';

/** All the family's records, from the phone's copy, in the shape of a query. */
export const useRecords = () => {
  const { error, isFetching, refetch } = useRecordChangesQuery();
  const data = useSelector(selectRecords);
  return { data, currentData: data, error, isFetching, refetch };
};

export const useRecord = id => useSelector(state => selectRecordsById(state).get(id));

/** Gives the `loadThumbnail` of a RecordRow. */
export const useThumbnailLoader = () => {
  const dispatch = useDispatch();
  return useCallback(
    async record => (await dispatch(fetchKeptFile(record, 'thumbnail'))).data?.uri,
    [dispatch]
  );
};

/** The props of an UploadQueue. */
export const useUploadQueue = () => {
  const dispatch = useDispatch();
  return {
    uploads: useSelector(selectUploads),
    onRetry: upload => dispatch(uploadRetried(upload)),
    onRemove: upload => dispatch(uploadRemoved(upload)),
  };
};
