import { createSlice } from '@reduxjs/toolkit';

import { sessionEnded, signedIn } from '../api/events';

const change = (state, id, changes) => {
  Object.assign(state.items.find(upload => upload.id === id) ?? {}, changes);
};

const drop = (state, { payload }) => {
  state.items = state.items.filter(({ id }) => id !== payload.id);
};

/**
 * Files on their way to the server, as `{ id, ownerId, path, mime, sizeBytes, fields, progress,
 * problem }`. The id is also the request's idempotency key. A 401 leaves them for their owner's return.
 */
export const uploads = createSlice({
  name: 'uploads',
  initialState: { items: [], userId: null },
  reducers: {
    uploadQueued: (state, { payload }) => {
      state.items.push({ ...payload, progress: 0, problem: null });
    },
    uploadProgressed: (state, { payload: { id, progress } }) => change(state, id, { progress }),
    uploadFailed: (state, { payload: { id, problem } }) => change(state, id, { problem }),
    uploadRetried: (state, { payload: { id } }) =>
      change(state, id, { problem: null, progress: 0 }),
    uploadSent: drop,
    uploadRemoved: drop,
  },
  extraReducers: builder =>
    builder
      .addCase(signedIn, (state, { payload }) => {
        state.userId = payload.user.id;
      })
      .addCase(sessionEnded, (state, { payload: { expired } }) => {
        if (!expired) state.items = state.items.filter(({ ownerId }) => ownerId !== state.userId);
      }),
});

export const {
  uploadFailed,
  uploadProgressed,
  uploadQueued,
  uploadRemoved,
  uploadRetried,
  uploadSent,
} = uploads.actions;
