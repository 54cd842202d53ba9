import { createHmac } from 'node:crypto';

import { SECOND } from '../../../rules/time.js';

/** The operator's coturn, with a credential in its shared-secret scheme. None without a coturn. */
export const iceServersFor = ({ turnUrls, turnSecret }, { name, expiresAt }) => {
  if (turnUrls.length === 0) return [];

  const username = `${Math.ceil(expiresAt / SECOND)}:${name}`;
  const credential = createHmac('sha1', turnSecret).update(username).digest('base64');
  return [{ urls: turnUrls, username, credential }];
};
