import { LATE_PAYMENT_WATCH } from '../../../rules/payments.js';
import { after, HOUR, msUntil, SECOND } from '../../../rules/time.js';

const WAIT = { least: 10 * SECOND, most: 3 * HOUR, shareOfAge: 0.2 };

/** When the sweep next asks about an unpaid charge: less often as it ages, and in the end never. */
export const nextCheckOf = ({ status, createdAt, expiresAt }, now) => {
  const left = msUntil(expiresAt, now) + (status === 'pending' ? 0 : LATE_PAYMENT_WATCH);
  if (status !== 'pending' && left <= 0) return null;

  const wait = Math.max(WAIT.least, (now - createdAt) * WAIT.shareOfAge);
  return after(now, Math.min(wait, WAIT.most, left));
};
