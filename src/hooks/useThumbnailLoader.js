import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { fetchKeptFile } from '../actions/fetchRecordFile';

/** Gives the `loadThumbnail` of a RecordRow. */
export const useThumbnailLoader = () => {
  const dispatch = useDispatch();
  return useCallback(
    async record => (await dispatch(fetchKeptFile(record, 'thumbnail'))).data?.uri,
    [dispatch]
  );
};
