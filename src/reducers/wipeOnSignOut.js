import { sessionEnded, signedIn } from '../api/events';

/**
 * The `extraReducers` of a queue, `{ items, userId }`, whose items have an `ownerId`. Signing out
 * wipes that user's items. A 401 leaves them for their owner's return.
 */
export const wipeOnSignOut = builder =>
  builder
    .addCase(signedIn, (state, { payload }) => {
      state.userId = payload.user.id;
    })
    .addCase(sessionEnded, (state, { payload: { expired } }) => {
      if (!expired) state.items = state.items.filter(({ ownerId }) => ownerId !== state.userId);
    });
