import { uploadQueued } from '../reducers/uploads';
import { selectUser } from '../selectors/session';
import { pathIn, uploadFolderOf } from '../sync/recordPaths';

/** Moves a file from `useFileSources` into the app's own folder and queues it. Gives whether it could. */
export const queueUpload =
  ({ id, uri, title, mime, sizeBytes }, { memberId, type, date }) =>
  async (dispatch, getState, { services, i18n, flush }) => {
    const ownerId = selectUser(getState()).id;
    const path = pathIn(uploadFolderOf(ownerId), id, mime);
    if (!(await services.files.keep(uri, path))) return false;

    const fields = {
      memberId,
      title: title.trim() || i18n.t(`records:untitled.${type}`),
      type,
      date,
    };
    dispatch(uploadQueued({ id, ownerId, path, mime, sizeBytes, fields }));
    await flush();
    return true;
  };
