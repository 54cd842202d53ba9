import { createSlice } from '@reduxjs/toolkit';

import { sessionEnded } from '../api/events';
import { appStateChanged } from './device';

const close = state => ({ ...state, isPassed: false });

/**
 * `userIds` are those who switched the lock on. They outlast a session, because whoever holds the
 * phone also gets its sign-in codes.
 */
export const appLock = createSlice({
  name: 'appLock',
  initialState: { userIds: [], isPassed: false },
  reducers: {
    lockSwitched: (state, { payload: { userId, isOn } }) => {
      const others = state.userIds.filter(id => id !== userId);
      return { userIds: isOn ? [...others, userId] : others, isPassed: false };
    },
    lockPassed: state => ({ ...state, isPassed: true }),
  },
  extraReducers: builder =>
    builder
      .addCase(sessionEnded, close)
      // Not on 'inactive', which is what iOS reports under the biometric prompt itself.
      .addCase(appStateChanged, (state, { payload }) =>
        payload === 'background' ? close(state) : state
      ),
});

export const { lockPassed, lockSwitched } = appLock.actions;
