import DataLoader from 'dataloader';

import { SESSION_IDLE_LIFETIME } from '../../../rules/accounts.js';
import { HOUR } from '../../../rules/time.js';
import { findCallers, touchSession } from '../../queries/sessions.js';
import { digest } from '../../secrets.js';

/**
 * Gives `identify(token)`: the caller, as `{ id, role, cityId, partnerId, doctorId }`, or null.
 * Requests that arrive together share one query. Nothing is cached, so a revoked token ends at once.
 */
export const createIdentifier = ({ database, clock }) => {
  const callers = new DataLoader(
    async tokenHashes => {
      const rows = await findCallers(database, tokenHashes);
      return tokenHashes.map(tokenHash => rows.find(row => row.tokenHash === tokenHash));
    },
    { cache: false, maxBatchSize: 64, batchScheduleFn: setImmediate }
  );

  return async token => {
    const caller = await callers.load(digest(token));
    if (!caller) return null;

    const now = clock.now();
    const idle = now - caller.lastUsedAt;
    if (idle >= SESSION_IDLE_LIFETIME) return null;
    if (idle >= HOUR) await touchSession(database, caller.tokenHash, now);
    return { ...caller };
  };
};
