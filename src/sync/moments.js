import { signedIn } from '../api/events';
import { appStarted, appStateChanged, connectionChanged } from '../reducers/device';

export const cameToForeground = action =>
  appStateChanged.match(action) && action.payload === 'active';

export const cameOnline = action => connectionChanged.match(action) && action.payload;

/** The moments at which the phone and the server may have something new for each other. */
export const isTimeToSync = action =>
  [appStarted.match, signedIn.match, cameToForeground, cameOnline].some(matches => matches(action));
