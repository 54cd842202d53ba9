import { MIN_CHARGE_PAISE, walletShare } from '../../../rules/payments.js';
import { Problem } from '../../../rules/Problem.js';
import { insertCharge } from '../../queries/charges.js';
import { lockUser } from '../../queries/users.js';
import { insertWalletTxn } from '../../queries/wallet.js';
import { readBalance } from '../wallet/readBalance.js';
import { nextCheckOf } from './nextCheck.js';

const lockSpendable = async (tx, userId, at) => {
  await lockUser(tx, userId);
  return (await readBalance(tx, userId, at)).spendablePaise;
};

/** A new charge, with the wallet's share already taken. Call `startPayment` once `tx` commits. */
export const openCharge = async (tx, { userId, purpose, totalPaise, useWallet, expiresAt, at }) => {
  if (totalPaise < MIN_CHARGE_PAISE) throw new Problem('total_too_small');
  const walletPaise = useWallet ? walletShare(totalPaise, await lockSpendable(tx, userId, at)) : 0;

  const timing = { status: 'pending', expiresAt, createdAt: at };
  const charge = await insertCharge(tx, {
    userId,
    purpose,
    totalPaise,
    walletPaise,
    ...timing,
    nextCheckAt: nextCheckOf(timing, at),
  });
  if (walletPaise > 0) {
    const spending = { userId, chargeId: charge.id, amountPaise: -walletPaise, reason: 'spent' };
    await insertWalletTxn(tx, { ...spending, spendableAt: at, createdAt: at });
  }
  return charge;
};
