import { sessionEnded } from '../api/events';
import { recordsApi } from '../api/records';
import { appStarted } from '../reducers/device';
import { selectRecordsById } from '../selectors/records';
import { selectIsPatient } from '../selectors/session';
import { isTimeToSync } from './moments';
import { KEPT_FOLDER, keptFolderOf, PASSING_FOLDER, uploadFolderOf } from './recordPaths';
import { syncUploads } from './uploadsSync';

/** Keeps the phone's copy of the records fresh, and leaves no file that has lost its record or its user. */
export const syncRecords = listen => {
  syncUploads(listen);

  listen({
    predicate: (action, state) => isTimeToSync(action) && selectIsPatient(state),
    effect: (action, { dispatch }) =>
      dispatch(
        recordsApi.endpoints.recordChanges.initiate(undefined, {
          subscribe: false,
          forceRefetch: true,
        })
      ),
  });

  listen({
    predicate: (action, state, before) =>
      state.records.items !== before.records.items && !sessionEnded.match(action),
    effect: async (action, { getOriginalState, getState, extra }) => {
      const remaining = selectRecordsById(getState());
      const gone = getOriginalState().records.items.filter(({ id }) => !remaining.has(id));
      for (const { id } of gone) await extra.services.files.remove(keptFolderOf(id));
    },
  });

  listen({
    actionCreator: appStarted,
    effect: (action, { extra }) => extra.services.files.remove(PASSING_FOLDER),
  });

  listen({
    actionCreator: sessionEnded,
    effect: ({ payload: { expired } }, { getState, extra }) => {
      const waiting = expired ? [] : [uploadFolderOf(getState().uploads.userId)];
      const folders = [KEPT_FOLDER, PASSING_FOLDER, ...waiting];
      return Promise.all(folders.map(folder => extra.services.files.remove(folder)));
    },
  });
};
