import { sessionEnded } from '../api/events';
import { appLock } from './appLock';
import { cart } from './cart';
import { device } from './device';
import { metrics } from './metrics';
import { preferences } from './preferences';
import { records } from './records';
import { reminders } from './reminders';
import { savedAnswers } from './savedAnswers';
import { session } from './session';
import { unsentMetrics } from './unsentMetrics';
import { uploads } from './uploads';

const wipedWithSession = ({ name, reducer }) => ({
  name,
  reducer: (state, action) => reducer(sessionEnded.match(action) ? undefined : state, action),
});

/** The slices kept on the phone, each sealed under its own name; `only` limits it to some fields. */
export const STORED_SLICES = [
  { ...session, only: ['user'] },
  { ...device, only: ['clockOffset', 'syncedAt'] },
  { ...appLock, only: ['userIds'] },
  preferences,
  reminders,
  // These two hold work that the server does not have yet, which a 401 must not wipe.
  uploads,
  unsentMetrics,
  ...[cart, metrics, records, savedAnswers].map(wipedWithSession),
];
