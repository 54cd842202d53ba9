import { useDispatch, useSelector } from 'react-redux';

import { uploadRemoved, uploadRetried } from '../reducers/uploads';
import { selectUploads } from '../selectors/records';

/** The props of an UploadQueue. */
export const useUploadQueue = () => {
  const dispatch = useDispatch();
  return {
    uploads: useSelector(selectUploads),
    onRetry: upload => dispatch(uploadRetried(upload)),
    onRemove: upload => dispatch(uploadRemoved(upload)),
  };
};
