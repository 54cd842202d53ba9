import { createSlice } from '@reduxjs/toolkit';

export const cart = createSlice({ name: 'cart', initialState: {}, reducers: {} });
