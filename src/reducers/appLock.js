import { createSlice } from '@reduxjs/toolkit';

import { appStarted, appStateChanged } from './device';

export const appLock = createSlice({
  name: 'appLock',
  initialState: { isOn: false, isPassed: false },
  reducers: {
    lockSwitched: (state, { payload: isOn }) => ({ isOn, isPassed: false }),
    lockPassed: state => ({ ...state, isPassed: true }),
  },
  extraReducers: builder =>
    builder
      .addCase(appStarted, state => ({ ...state, isPassed: false }))
      .addCase(appStateChanged, (state, { payload }) => {
        // Not on 'inactive', which is what iOS reports under the biometric prompt itself.
        if (payload === 'background') state.isPassed = false;
      }),
});

export const { lockPassed, lockSwitched } = appLock.actions;
