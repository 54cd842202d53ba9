import { createSlice, original } from '@reduxjs/toolkit';

import { membersApi } from '../api/members';
import { recordsApi } from '../api/records';
import { uploadSent } from './uploads';

const { deleteMember } = membersApi.endpoints;
const { deleteRecord, editRecord, recordChanges } = recordsApi.endpoints;

const latestFirst = (a, b) => (a.date + a.id < b.date + b.id ? 1 : -1);

/** Of two copies of a record, the later revision stays. */
const merged = (items, changes) => {
  const byId = new Map(items.map(item => [item.id, item]));
  const news = changes.filter(({ id, revision }) => revision > (byId.get(id)?.revision ?? 0));
  news.forEach(record => byId.set(record.id, record));
  return news.length > 0 ? [...byId.values()].sort(latestFirst) : items;
};

const keep = (state, record) => {
  state.items = merged(original(state).items, [record]);
};

const dropBy = field => (state, action) => {
  const { id } = action.meta.arg.originalArgs;
  state.items = original(state).items.filter(record => record[field] !== id);
};

/** The phone's copy of all the family's records, latest first. `revision` is null until it has one. */
export const records = createSlice({
  name: 'records',
  initialState: { items: [], revision: null },
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(uploadSent, (state, { payload }) => keep(state, payload.record))
      .addMatcher(editRecord.matchFulfilled, (state, { payload }) => keep(state, payload))
      .addMatcher(deleteRecord.matchFulfilled, dropBy('id'))
      .addMatcher(deleteMember.matchFulfilled, dropBy('memberId'))
      .addMatcher(recordChanges.matchFulfilled, (state, { payload }) => {
        state.items = merged(payload.isWhole ? [] : original(state).items, payload.items);
        state.revision = payload.revision;
      }),
});
