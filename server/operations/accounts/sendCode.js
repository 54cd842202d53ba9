import { randomInt } from 'node:crypto';

import { normalizeIP } from '@fastify/rate-limit';

import { CODE } from '../../../rules/accounts.js';
import { Problem } from '../../../rules/Problem.js';
import { after, before, HOUR, msUntil, SECOND } from '../../../rules/time.js';
import { lockName } from '../../database/sql.js';
import { countCodesSince, deleteCode, insertCode, lockNewestCode } from '../../queries/codes.js';
import { sign } from '../../secrets.js';

/** Keyed, because six digits or ten are quickly found from a plain hash. */
export const hashesOf = (settings, { recipient, about = '' }, code) => ({
  recipientHash: sign(settings, 'code recipient', recipient),
  codeHash: sign(settings, 'code', `${recipient} ${about} ${code}`),
});

const assertWithinLimits = async (tx, hashes, now) => {
  await lockName(tx, hashes.addressHash);
  await lockName(tx, hashes.recipientHash);

  const newest = await lockNewestCode(tx, hashes.recipientHash);
  const wait = newest && !newest.used ? msUntil(after(newest.createdAt, CODE.resendWait), now) : 0;
  if (wait > 0) throw new Problem('code_too_soon', { retryAfterSeconds: Math.ceil(wait / SECOND) });

  const { unused, fromAddress } = await countCodesSince(tx, hashes, before(now, HOUR));
  if (unused >= CODE.unusedAnHour || fromAddress >= CODE.anAddressAnHour) {
    throw new Problem('too_many_codes');
  }
};

/**
 * Makes a one-time code for `recipient`, asked for from `address`, and hands it to `deliver`.
 * It is delivered here and not by a job, so that it is never stored and a failure can be shown.
 */
export const sendCode = async ({ database, clock, settings }, { address, deliver, ...claim }) => {
  const code = String(randomInt(10 ** CODE.digits)).padStart(CODE.digits, '0');
  // One IPv6 subscriber has a whole /64 of addresses, so they count as one.
  const addressHash = sign(settings, 'code address', normalizeIP(address));
  const hashes = { ...hashesOf(settings, claim, code), addressHash };

  const id = await database.transaction(async tx => {
    await assertWithinLimits(tx, hashes, clock.now());
    return insertCode(tx, { ...hashes, createdAt: clock.now() });
  });

  try {
    await deliver(code);
  } catch (cause) {
    await deleteCode(database, id);
    throw new Problem('code_not_sent', undefined, { cause });
  }
};
