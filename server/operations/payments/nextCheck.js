import { after, HOUR, msUntil, SECOND } from '../../../rules/time.js';

const WAIT = { least: 10 * SECOND, most: 3 * HOUR, shareOfAge: 0.2 };

/** When the sweep next asks about an unpaid charge: less often as it ages, and as it runs out. */
export const nextCheckOf = ({ status, createdAt, expiresAt }, now) => {
  const longest = status === 'pending' ? msUntil(expiresAt, now) : WAIT.most;
  return after(now, Math.min(longest, Math.max(WAIT.least, (now - createdAt) * WAIT.shareOfAge)));
};
