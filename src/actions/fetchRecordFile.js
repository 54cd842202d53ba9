/** Thunks that bring a copy of a record to the phone. Each gives `{ data: { uri, mime, path } }` or `{ error }`. */
import { storedCopy } from '../../rules/records';
import { recordsApi } from '../api/records';
import { keptFolderOf, PASSING_FOLDER, pathIn } from '../sync/recordPaths';
import { randomKey } from '../utilities/randomKey';

const download =
  (id, copy, folder, name) =>
  async (dispatch, getState, { services: { files } }) => {
    const { token } = getState().session;
    const { data: link, error } = await dispatch(
      recordsApi.endpoints.recordLink.initiate({ id, copy }, { track: false })
    );
    if (error) return { error };

    const path = pathIn(folder, name, link.mime);
    const uri = await files.download(link.url, path);
    if (!uri) return { error: { code: 'files_unavailable', status: 503 } };
    if (getState().session.token === token) return { data: { uri, mime: link.mime, path } };

    // It arrived after its user's files were wiped.
    await files.remove(path);
    return { error: { code: 'signed_out', status: 401 } };
  };

/** The owner's copy, which stays for use offline. */
export const fetchKeptFile =
  (record, wanted) =>
  async (dispatch, getState, { services }) => {
    const { copy, mime } = storedCopy(record, wanted);
    const folder = keptFolderOf(record.id);
    const path = pathIn(folder, copy, mime);
    const uri = await services.files.find(path);
    return uri ? { data: { uri, mime, path } } : dispatch(download(record.id, copy, folder, copy));
  };

/** A copy for staff, which its caller removes. */
export const fetchPassingFile = (id, copy) => download(id, copy, PASSING_FOLDER, randomKey());
