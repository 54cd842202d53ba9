import { extensionOf } from '../../rules/recordFiles';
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

/** A file's name as a title, or '' if no person chose that name. */
export const titleFromFileName = name => {
  const words = name
    .replace(/\.[a-z]{3,4}$/i, '')
    .replace(/[_\s]+/g, ' ')
    .trim();
  return MACHINE_NAME.test(words) ? '' : [...words].slice(0, MAX_TITLE_LENGTH).join('');
};

export const typeFromTitle = title =>
  Object.keys(TYPE_WORDS).find(type => TYPE_WORDS[type].test(title));

/** A name that any file system takes, also for a long title in Hindi. */
export const fileNameOf = ({ title, mime }) =>
  `${[...title.replace(/[\\/:*?"<>|#%]/g, '-')].slice(0, 60).join('')}.${extensionOf(mime)}`;

export const sizeLabel = bytes =>
  bytes < MEGABYTE ? `${Math.ceil(bytes / 1024)} KB` : `${(bytes / MEGABYTE).toFixed(1)} MB`;
