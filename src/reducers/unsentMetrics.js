import { createSlice } from '@reduxjs/toolkit';

export const unsentMetrics = createSlice({ name: 'unsentMetrics', initialState: {}, reducers: {} });
