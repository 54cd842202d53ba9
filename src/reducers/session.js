import { createSlice } from '@reduxjs/toolkit';

import { userArrived } from '../api/account';
import { sessionEnded, signedIn } from '../api/events';

/** Who is signed in. The token is never persisted with it: it lives in the secure store. */
export const session = createSlice({
  name: 'session',
  initialState: { token: null, user: null, expired: false },
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(signedIn, (state, { payload }) => ({ ...payload, expired: false }))
      .addCase(sessionEnded, (state, { payload }) => ({ token: null, user: null, ...payload }))
      .addMatcher(userArrived, (state, { payload }) => {
        state.user = payload;
      }),
});
