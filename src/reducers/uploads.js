import { createSlice } from '@reduxjs/toolkit';

export const uploads = createSlice({ name: 'uploads', initialState: {}, reducers: {} });
