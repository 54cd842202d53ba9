import { extensionOf } from '../../rules/recordFiles';
import { MINUTE, SECOND } from '../../rules/time';
import { api } from './api';
import { sendRequest } from './sendRequest';

const SLOWEST_BYTES_A_SECOND = 16 * 1024;

/**
 * A thunk that posts `fields` and a `file`, and gives `{ data }` or `{ error }`. It is no mutation,
 * because RTK Query refreshes nothing while one is pending, and an upload can take minutes.
 */
export const sendFile =
  ({
    url,
    fields,
    file: { uri, mime, sizeBytes },
    key,
    onProgress,
    signal = new AbortController().signal,
  }) =>
  async (dispatch, getState, extra) => {
    const body = new FormData();
    const part = { uri, name: `record.${extensionOf(mime)}`, type: mime };
    Object.entries(fields).forEach(([name, value]) => body.append(name, value));
    body.append('file', await extra.services.files.formPart(part));

    const request = {
      method: 'post',
      url,
      body,
      // Android refuses a form that is labelled as anything else.
      headers: { 'Content-Type': 'multipart/form-data', 'Idempotency-Key': key },
      timeout: MINUTE + Math.ceil(sizeBytes / SLOWEST_BYTES_A_SECOND) * SECOND,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    };
    const result = await sendRequest(request, { dispatch, getState, extra, signal });
    if (result.data) dispatch(api.util.invalidateTags(['Records']));
    return result;
  };
