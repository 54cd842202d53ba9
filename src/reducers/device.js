import { createSlice } from '@reduxjs/toolkit';

import { SECOND } from '../../rules/time';
import { serverAnswered, serverFailed } from '../api/events';

// Less than this is the network's delay, not a wrong clock.
const CLOCK_TOLERANCE = 3 * SECOND;

/** What the app knows of the phone and its connection. */
export const device = createSlice({
  name: 'device',
  initialState: {
    isOnline: true,
    isServerFailing: false,
    appState: 'active',
    position: null,
    clockOffset: 0,
    syncedAt: null,
  },
  reducers: {
    appStarted: () => {},
    connectionChanged: (state, { payload }) => ({ ...state, isOnline: payload }),
    appStateChanged: (state, { payload }) => ({ ...state, appState: payload }),
    // To about 100 m, which is all that a distance needs.
    positionFound: (state, { payload: { lat, lon } }) => {
      state.position = Object.assign(state.position ?? {}, {
        lat: Number(lat.toFixed(3)),
        lon: Number(lon.toFixed(3)),
      });
    },
  },
  extraReducers: builder =>
    builder
      .addCase(serverFailed, state => ({ ...state, isServerFailing: true }))
      .addCase(serverAnswered, (state, { payload: { serverTime, phoneTime } }) => {
        const offset = serverTime - phoneTime;
        if (Math.abs(offset - state.clockOffset) > CLOCK_TOLERANCE) state.clockOffset = offset;
        state.syncedAt = serverTime;
        state.isServerFailing = false;
      }),
});

export const { appStarted, appStateChanged, connectionChanged, positionFound } = device.actions;
