import { CODE } from '../../../rules/accounts.js';
import { Problem } from '../../../rules/Problem.js';
import { withLatinDigits } from '../../../rules/typed.js';
import { lockNewestCode, recordTry } from '../../queries/codes.js';
import { isSameSecret } from '../../secrets.js';
import { hashesOf } from './sendCode.js';

const isLive = (code, now) =>
  code && !code.used && code.tries < CODE.tries && now - code.createdAt < CODE.lifetime;

/** Spends the recipient's newest code, and runs `reward(tx)` in the same transaction. */
export const redeemCode = async ({ database, clock, settings }, { code, ...claim }, reward) => {
  const { recipientHash, codeHash } = hashesOf(
    settings,
    claim,
    withLatinDigits(code).replace(/\s/g, '')
  );

  const outcome = await database.transaction(async tx => {
    const newest = await lockNewestCode(tx, recipientHash);
    if (!isLive(newest, clock.now())) throw new Problem('code_expired');

    const isRight = isSameSecret(newest.codeHash, codeHash);
    await recordTry(tx, newest.id, { used: isRight });
    return isRight && { result: await reward(tx) };
  });

  // Thrown after the commit, so that the wrong try is counted.
  if (!outcome) throw new Problem('wrong_code');
  return outcome.result;
};
