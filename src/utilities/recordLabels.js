import { MAX_TITLE_LENGTH, MEGABYTE } from '../../rules/records';

// What cameras, scanners and chat apps call a file.
const MACHINE_NAME =
  /^(img|image|photo|pxl|dsc|doc|screenshot|whatsapp|camscanner|rn image picker)(\b|\d)|^[\d .-]*$|^[\da-f-]{20,}$/i;

const TYPE_WORDS = {
  prescription: /prescription|\brx\b|पर्च/i,
  bill: /\bbill|invoice|receipt|बिल/i,
  scan: /\b(x.?ray|mri|ct|usg|ultrasound)\b/i,
  report: /report|result|profile|\b(test|ecg|cbc)\b|रिपोर्ट/i,
};

/** A file's name as a title, or undefined if no person chose that name. */
export const titleFromFileName = name => {
  const words = name
    .replace(/\.[a-z]{3,4}$/i, '')
    .replace(/[_\s]+/g, ' ')
    .trim();
  return MACHINE_NAME.test(words) ? undefined : [...words].slice(0, MAX_TITLE_LENGTH).join('');
};

export const typeFromTitle = (title = '') =>
  Object.keys(TYPE_WORDS).find(type => TYPE_WORDS[type].test(title));

export const sizeLabel = bytes =>
  bytes < MEGABYTE ? `${Math.ceil(bytes / 1024)} KB` : `${(bytes / MEGABYTE).toFixed(1)} MB`;

export const isRecordOf = (record, { memberId, type }) =>
  (!memberId || record.memberId === memberId) && (!type || record.type === type);

const searchable = text => text.toLowerCase().replace(/[.,'’()/‐-―-]/g, '');

/** The records that pass a filter and whose titles hold every word of `search`, in any order. */
export const findRecords = (records, { search, ...filter }) => {
  const words = searchable(search).split(/\s+/).filter(Boolean);
  return records.filter(
    record =>
      isRecordOf(record, filter) && words.every(word => searchable(record.title).includes(word))
  );
};
