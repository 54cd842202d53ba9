import { fellThrough } from './appointments.js';

export const RECORD_TYPES = ['prescription', 'report', 'scan', 'bill', 'other'];
export const MAX_TITLE_LENGTH = 120;
export const MEGABYTE = 1024 * 1024;
export const MAX_FILE_BYTES = 20 * MEGABYTE;
export const MAX_ACCOUNT_BYTES = 2048 * MEGABYTE;
export const MAX_DOCUMENTS_A_VISIT = 30;
export const SHARE_DAYS = { usual: 30, most: 365 };

export const COPIES = ['original', 'view', 'thumbnail'];

/** The stored file that answers for a copy, as `{ copy, mime }`, or null if there is none. */
export const storedCopy = ({ mime, hasPreview }, copy) => {
  const jpeg = hasPreview ? { copy, mime: 'image/jpeg' } : null;
  if (copy === 'thumbnail') return jpeg;
  return (copy === 'view' && mime === 'image/heic' && jpeg) || { copy: 'original', mime };
};

export const typesSentBy = role => (role === 'concierge' ? ['bill'] : RECORD_TYPES);

export const takesDocuments = visit => Boolean(visit.memberId) && !fellThrough(visit);

/** A phone's copy of a record can hold shares that have lapsed since. */
export const liveSharesOf = ({ shares }, now) =>
  shares.filter(({ expiresAt }) => new Date(expiresAt) > now);
