import { createHmac, hash, timingSafeEqual } from 'node:crypto';

/** A 32-byte key for one purpose, so that nothing signed for one is good for another. */
export const keyFor = ({ secretKey }, purpose) =>
  createHmac('sha256', Buffer.from(secretKey, 'hex')).update(purpose).digest();

export const sign = (settings, purpose, text) =>
  createHmac('sha256', keyFor(settings, purpose)).update(text).digest('base64url');

export const digest = text => hash('sha256', text, 'base64url');

/** Compares in constant time. */
export const isSameSecret = (a, b) =>
  timingSafeEqual(Buffer.from(digest(a)), Buffer.from(digest(b)));

/** Claims that their holder can read and cannot change. */
export const sealClaims = (settings, purpose, claims) => {
  const text = Buffer.from(JSON.stringify(claims)).toString('base64url');
  return `${text}.${sign(settings, purpose, text)}`;
};

/** The claims of a token from `sealClaims`, or null if it was altered. */
export const openClaims = (settings, purpose, token) => {
  const [text] = token.split('.');
  const isOurs = isSameSecret(token, `${text}.${sign(settings, purpose, text)}`);
  return isOurs ? JSON.parse(Buffer.from(text, 'base64url')) : null;
};
