import { createSlice, isFulfilled } from '@reduxjs/toolkit';

const MOST_KEPT = 60;

const isWorthKeeping = action => isFulfilled(action) && action.meta.baseQueryMeta?.isKeptOffline;

/** The latest answers of the queries marked `keptOffline`, which refill the cache at start. */
export const savedAnswers = createSlice({
  name: 'savedAnswers',
  initialState: { entries: [] },
  reducers: {},
  extraReducers: builder =>
    builder.addMatcher(isWorthKeeping, (state, { meta, payload: value }) => {
      const { queryCacheKey: key, endpointName, originalArgs: arg } = meta.arg;
      const others = state.entries.filter(entry => entry.key !== key);
      state.entries = [{ key, endpointName, arg, value }, ...others].slice(0, MOST_KEPT);
    }),
});
