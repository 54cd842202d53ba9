import { createSlice } from '@reduxjs/toolkit';

import { wipeOnSignOut } from './wipeOnSignOut';

const change = (state, id, changes) => {
  Object.assign(state.items.find(upload => upload.id === id) ?? {}, changes);
};

const drop = (state, { payload }) => {
  state.items = state.items.filter(({ id }) => id !== payload.id);
};

/**
 * Files on their way to the server, as `{ id, ownerId, path, mime, sizeBytes, fields, progress,
 * problem }`. The id is also the request's idempotency key.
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
  extraReducers: wipeOnSignOut,
});

export const {
  uploadFailed,
  uploadProgressed,
  uploadQueued,
  uploadRemoved,
  uploadRetried,
  uploadSent,
} = uploads.actions;
