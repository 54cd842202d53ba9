import { createSlice } from '@reduxjs/toolkit';

export const appLock = createSlice({ name: 'appLock', initialState: {}, reducers: {} });
