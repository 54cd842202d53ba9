import { uploadQueued } from '../reducers/uploads';
import { selectUser } from '../selectors/session';
import { pathIn, uploadFolderOf } from '../sync/recordPaths';

/** Moves a file from `useFileSources` into the app's own folder and queues it. Gives whether it could. */
export const queueUpload =
  ({ id, uri, mime, sizeBytes }, fields) =>
  async (dispatch, getState, { services, flush }) => {
    const ownerId = selectUser(getState()).id;
    const path = pathIn(uploadFolderOf(ownerId), id, mime);
    if (!(await services.files.keep(uri, path))) return false;

    dispatch(uploadQueued({ id, ownerId, path, mime, sizeBytes, fields }));
    await flush();
    return true;
  };
