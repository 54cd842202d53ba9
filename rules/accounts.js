import { DAY, MINUTE, SECOND } from './time.js';

export const ROLES = ['patient', 'doctor', 'partner', 'concierge'];
export const LANGUAGES = ['en', 'hi'];
export const MAX_NAME_LENGTH = 100;
export const MAX_EMAIL_LENGTH = 254;

export const CODE = {
  digits: 6,
  lifetime: 5 * MINUTE,
  tries: 5,
  resendWait: 30 * SECOND,
  unusedAnHour: 5,
  // Carriers put many phones behind one address.
  anAddressAnHour: 300,
};

export const SESSION_IDLE_LIFETIME = 90 * DAY;

/** How long a deletion request can be withdrawn. */
export const DELETION_GRACE = 7 * DAY;

/** Our language for a tag such as 'hi-IN', or the first of an Accept-Language list. */
export const languageFor = (tag = '') =>
  LANGUAGES.find(language => tag.toLowerCase().startsWith(language)) ?? 'en';
