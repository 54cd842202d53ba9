import { createSelector } from '@reduxjs/toolkit';

import { selectUser } from './session';

/** Undefined until the phone has fetched them once. */
export const selectRecords = ({ records }) =>
  records.revision === null ? undefined : records.items;

export const selectRecordsById = createSelector(
  ({ records }) => records.items,
  items => new Map(items.map(record => [record.id, record]))
);

/** Only those of whoever is signed in. */
export const selectUploads = createSelector(
  ({ uploads }) => uploads.items,
  state => selectUser(state)?.id,
  (items, userId) => items.filter(({ ownerId }) => ownerId === userId)
);

export const selectWaitingUploadCount = state => selectUploads(state).length;
