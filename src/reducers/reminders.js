import { createSlice } from '@reduxjs/toolkit';

/** The PushService's id for each reminder that it holds. It outlasts a session, to cancel them by. */
export const reminders = createSlice({
  name: 'reminders',
  initialState: { pushIds: {} },
  reducers: {
    reminderScheduled: (state, { payload: { id, pushId } }) => {
      state.pushIds[id] = pushId;
    },
    reminderDropped: (state, { payload: id }) => {
      delete state.pushIds[id];
    },
  },
});

export const { reminderDropped, reminderScheduled } = reminders.actions;
