import { createSlice } from '@reduxjs/toolkit';

export const records = createSlice({ name: 'records', initialState: {}, reducers: {} });
