import { api } from '../api/api';
import { sessionEnded, signedIn } from '../api/events';
import { selectUser } from '../selectors/session';

export const TOKEN_NAME = 'token';

/** Keeps the keychain, the query cache and crash reports in step with who is signed in. */
export const syncSession = listen => {
  listen({
    actionCreator: signedIn,
    effect: ({ payload }, { extra }) =>
      Promise.all([extra.services.secureStore.set(TOKEN_NAME, payload.token), extra.flush()]),
  });

  listen({
    actionCreator: sessionEnded,
    effect: (action, { dispatch, extra }) => {
      dispatch(api.util.resetApiState());
      return Promise.all([extra.services.secureStore.remove(TOKEN_NAME), extra.flush()]);
    },
  });

  listen({
    predicate: (action, state, before) => selectUser(state)?.id !== selectUser(before)?.id,
    effect: (action, { getState, extra }) =>
      extra.services.crashReports.setUserId(selectUser(getState())?.id ?? null),
  });
};
