import { MAX_FILE_BYTES } from './records.js';

/** How much of a file `examineFile` needs. */
export const START_BYTES = 40;

const FORMATS = {
  'image/jpeg': { extension: 'jpg', start: /^ffd8ff/ },
  'image/png': { extension: 'png', start: /^89504e470d0a1a0a/ },
  // An 'ftyp' box that lists the brand 'heic' or 'heix'.
  'image/heic': { extension: 'heic', start: /^.{8}66747970(.{8})*686569(63|78)/ },
  'application/pdf': { extension: 'pdf', start: /^255044462d/ },
};

export const extensionOf = mime => FORMATS[mime].extension;

/** `{ mime }` by a file's first bytes, whatever it is called, or the `{ code }` of its refusal. */
export const examineFile = ({ start, sizeBytes }) => {
  if (sizeBytes > MAX_FILE_BYTES) return { code: 'file_too_large' };
  if (start.length === 0) return { code: 'file_empty' };

  const hex = Array.from(start, byte => byte.toString(16).padStart(2, '0')).join('');
  const mime = Object.keys(FORMATS).find(each => FORMATS[each].start.test(hex));
  return mime ? { mime } : { code: 'file_type' };
};
