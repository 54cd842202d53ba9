import { AppState } from 'react-native';

import { api, refreshEverything } from '../api/api';
import { appStateChanged, connectionChanged, positionFound } from '../reducers/device';
import { selectIsOnline } from '../selectors/device';
import { selectIsPatient } from '../selectors/session';
import { cameOnline, cameToForeground, isTimeToSync } from './moments';

/** Tells the store about the connection and the foreground. Gives the function that stops it. */
export const watchDevice = ({ dispatch, getState }, { connection }) => {
  const appState = AppState.addEventListener('change', state => dispatch(appStateChanged(state)));
  const unsubscribe = connection.subscribe(isOnline => {
    if (isOnline !== selectIsOnline(getState())) dispatch(connectionChanged(isOnline));
  });
  return () => {
    appState.remove();
    unsubscribe();
  };
};

/** Refreshes what is on screen on coming back, and the position, where that needs no prompt. */
export const syncDevice = listen => {
  const { onFocus, onFocusLost } = api.internalActions;

  listen({
    predicate: cameOnline,
    effect: (action, { dispatch }) => dispatch(refreshEverything()),
  });
  listen({
    actionCreator: appStateChanged,
    effect: (action, { dispatch }) =>
      dispatch(cameToForeground(action) ? onFocus() : onFocusLost()),
  });
  listen({
    predicate: (action, state) => isTimeToSync(action) && selectIsPatient(state),
    effect: async (action, { dispatch, extra }) => {
      const place = await extra.services.location.current({ ask: false });
      if (place.status === 'found') dispatch(positionFound(place));
    },
  });
};
