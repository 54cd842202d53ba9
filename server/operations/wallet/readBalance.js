import { spendableOf } from '../../../rules/payments.js';
import { indiaDate, indiaInstant } from '../../../rules/time.js';
import { sumWallet } from '../../queries/wallet.js';

/** The balance, and how much of it can be spent now. To spend it, hold the user's lock. */
export const readBalance = async (db, userId, now) => {
  const monthStart = indiaInstant(`${indiaDate(now).slice(0, 7)}-01`);
  const sums = await sumWallet(db, userId, { now, monthStart });
  return { ...sums, spendablePaise: spendableOf(sums) };
};
