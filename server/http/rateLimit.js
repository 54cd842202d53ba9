import rateLimit from '@fastify/rate-limit';

import { Problem } from '../../rules/Problem.js';
import { MINUTE } from '../../rules/time.js';

const MOST_COUNTERS = 100_000;

/**
 * Gives `countRequest(request)`, which refuses an account, or a signed-out address, that is past its
 * rate. Each server process counts for itself, so counting costs the database nothing.
 */
export const createRateLimit = async (server, { settings }) => {
  await server.register(rateLimit, { global: false });
  const limitTo = (max, options) =>
    server.createRateLimit({ max, timeWindow: MINUTE, cache: MOST_COUNTERS, ...options });

  const byAddress = limitTo(settings.addressRequestsAMinute);
  const byAccount = limitTo(settings.accountRequestsAMinute, {
    keyGenerator: ({ caller }) => caller.id,
  });

  return async request => {
    const { isExceeded, ttlInSeconds } = await (request.caller ? byAccount : byAddress)(request);
    if (isExceeded) throw new Problem('too_many_requests', { retryAfterSeconds: ttlInSeconds });
  };
};
