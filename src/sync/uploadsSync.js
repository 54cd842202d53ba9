import { isAnyOf } from '@reduxjs/toolkit';

import { MINUTE, SECOND } from '../../rules/time';
import { sessionEnded } from '../api/events';
import { sendFile } from '../api/sendFile';
import {
  uploadFailed,
  uploadProgressed,
  uploadQueued,
  uploadRemoved,
  uploadRetried,
  uploadSent,
} from '../reducers/uploads';
import { selectRecordsById, selectUploads } from '../selectors/records';
import { isTimeToSync } from './moments';
import { keptFolderOf, pathIn } from './recordPaths';

const RETRY_WAIT = { first: 10 * SECOND, longest: 10 * MINUTE };

const mayPass = ({ status, code }) =>
  status >= 500 || [401, 408, 429].includes(status) || code === 'upload_broken';

const send = async (upload, signal, { dispatch, getState, extra: { services, flush } }) => {
  const { id, path, fields } = upload;
  const file = { ...upload, uri: await services.files.find(path) };
  if (!file.uri) return dispatch(uploadFailed({ id, problem: { code: 'file_unreadable' } }));

  const onProgress = progress => dispatch(uploadProgressed({ id, progress }));
  const { data, error } = await dispatch(
    sendFile({ url: '/records', key: id, fields, file, onProgress, signal })
  );
  if (error) return dispatch(uploadFailed({ id, problem: error }));

  dispatch(uploadSent({ id, record: data }));
  // In this order, so that a restart never finds an entry without its file.
  await flush();

  // The file becomes the record's offline copy, unless its user has just left.
  const keptPath = pathIn(keptFolderOf(data.id), 'original', data.mime);
  if (selectRecordsById(getState()).has(data.id)) await services.files.keep(file.uri, keptPath);
  return services.files.remove(path);
};

/** Sends the queue, one file at a time. An entry leaves only when the server has it or its owner removes it. */
export const syncUploads = listen => {
  let sending = null;
  let retryWait = RETRY_WAIT.first;

  const retryPassing = ({ dispatch, getState }) =>
    selectUploads(getState())
      .filter(({ problem }) => problem && mayPass(problem))
      .forEach(({ id }) => dispatch(uploadRetried({ id })));

  listen({
    matcher: isAnyOf(isTimeToSync, uploadQueued, uploadRetried),
    effect: async (action, store) => {
      const next = () => selectUploads(store.getState()).find(({ problem }) => !problem);
      if (isTimeToSync(action)) retryPassing(store);

      while (!sending && next()) {
        const upload = next();
        sending = { id: upload.id, stopper: new AbortController() };
        await send(upload, sending.stopper.signal, store).finally(() => (sending = null));
      }
    },
  });

  listen({ actionCreator: uploadSent, effect: () => (retryWait = RETRY_WAIT.first) });

  listen({
    actionCreator: uploadFailed,
    effect: async ({ payload: { problem } }, store) => {
      if (!mayPass(problem) || problem.code === 'offline') return;
      store.cancelActiveListeners();
      await store.delay(retryWait);
      retryWait = Math.min(retryWait * 2, RETRY_WAIT.longest);
      retryPassing(store);
    },
  });

  listen({
    actionCreator: uploadRemoved,
    effect: ({ payload: { id, path } }, { extra }) => {
      if (sending?.id === id) sending.stopper.abort();
      return extra.services.files.remove(path);
    },
  });

  listen({ actionCreator: sessionEnded, effect: () => sending?.stopper.abort() });
};
