import { createSlice } from '@reduxjs/toolkit';

/** Choices that belong to the phone and outlive a sign-out. A null language follows the phone's. */
export const preferences = createSlice({
  name: 'preferences',
  initialState: { language: null },
  reducers: { languagePicked: (state, { payload }) => ({ ...state, language: payload }) },
});

export const { languagePicked } = preferences.actions;
