import { SESSION_IDLE_LIFETIME } from '../../rules/accounts.js';
import { before, HOUR } from '../../rules/time.js';
import { deleteCodesBefore } from '../queries/codes.js';
import { deleteKeysBefore } from '../queries/idempotencyKeys.js';
import { deleteSessionsUnusedSince } from '../queries/sessions.js';

export const jobs = [
  {
    name: 'forget old codes, sessions and idempotency keys',
    every: HOUR,
    run: async ({ database, clock }) => {
      // A phone can retry a queued request for as long as its session lasts.
      const sessionAgo = before(clock.now(), SESSION_IDLE_LIFETIME);
      await deleteCodesBefore(database, before(clock.now(), HOUR));
      await deleteSessionsUnusedSince(database, sessionAgo);
      await deleteKeysBefore(database, sessionAgo);
    },
  },
];
