import { createSlice } from '@reduxjs/toolkit';

export const metrics = createSlice({ name: 'metrics', initialState: {}, reducers: {} });
