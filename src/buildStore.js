import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import { api } from './api/api';
import { sessionEnded } from './api/events';
import { STORED_SLICES } from './reducers';
import { appStarted } from './reducers/device';
import { syncDevice } from './sync/deviceSync';
import { syncLanguage } from './sync/languageSync';
import { syncMetrics } from './sync/metricsSync';
import { syncRecords } from './sync/recordsSync';
import { syncReminders } from './sync/remindersSync';
import { openSealedStorage } from './sync/sealedStorage';
import { syncSession, TOKEN_NAME } from './sync/sessionSync';

/** Raise this, with a redux-persist migration, when a stored slice changes shape. */
const CACHE_VERSION = 1;
// Sealing is slow on Hermes, so changes that come together are written together.
const WRITE_DELAY_MS = 50;
const SYNCS = [syncSession, syncDevice, syncLanguage, syncRecords, syncMetrics, syncReminders];

/**
 * The store, filled from the phone's sealed cache. Thunks and listeners get `extra`: the services,
 * `i18n`, and `flush()`, which resolves once the current state is on disk.
 */
export const buildStore = async (services, i18n) => {
  const [token, storage] = await Promise.all([
    services.secureStore.get(TOKEN_NAME),
    openSealedStorage(
      services,
      STORED_SLICES.map(({ name }) => name)
    ),
  ]);
  const onError = error => services.crashReports.recordError(error);
  const extra = { services, i18n, flush: () => persistor.flush() };

  const listeners = createListenerMiddleware({ extra, onError });
  SYNCS.forEach(sync => sync(listeners.startListening));

  const persistence = {
    storage,
    keyPrefix: '',
    version: CACHE_VERSION,
    throttle: WRITE_DELAY_MS,
    timeout: 0,
    writeFailHandler: onError,
  };
  const stored = STORED_SLICES.map(({ name, reducer, only }) => [
    name,
    persistReducer({ ...persistence, key: name, whitelist: only }, reducer),
  ]);

  const store = configureStore({
    reducer: { ...Object.fromEntries(stored), [api.reducerPath]: api.reducer },
    preloadedState: { session: { token, user: null } },
    middleware: defaults =>
      defaults({ thunk: { extraArgument: extra }, immutableCheck: false, serializableCheck: false })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });

  let persistor;
  await new Promise(resolve => (persistor = persistStore(store, null, resolve)));

  if (!token && store.getState().session.user) store.dispatch(sessionEnded({ expired: true }));
  store.dispatch(api.util.upsertQueryEntries(store.getState().savedAnswers.entries));
  store.dispatch(appStarted());
  return store;
};
