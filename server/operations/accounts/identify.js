import { SESSION_IDLE_LIFETIME } from '../../../rules/accounts.js';
import { HOUR } from '../../../rules/time.js';
import { findCaller, touchSession } from '../../queries/sessions.js';
import { digest } from '../../secrets.js';

/**
 * The caller, as `{ id, role, cityId, partnerId, doctorId }`, or null. Nothing is cached, so a
 * revoked token ends at once.
 */
export const identify = async ({ database, clock }, token) => {
  const caller = await findCaller(database, digest(token));
  if (!caller) return null;

  const now = clock.now();
  const idle = now - caller.lastUsedAt;
  if (idle >= SESSION_IDLE_LIFETIME) return null;
  if (idle >= HOUR) await touchSession(database, caller.tokenHash, now);
  return caller;
};
