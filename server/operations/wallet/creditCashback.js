import { insertWalletTxn } from '../../queries/wallet.js';
import { notify } from '../notices/notify.js';

/** Credits what a completed visit earned, once. It can be spent from the start of its slot. */
export const creditCashback = async (tx, appointment, at) => {
  const { id: appointmentId, userId, cashbackPaise: amountPaise, start } = appointment;
  if (!userId || !amountPaise) return;

  const details = { amountPaise, appointmentId };
  const credit = { ...details, userId, reason: 'opd_cashback', spendableAt: start, createdAt: at };
  if (await insertWalletTxn(tx, credit)) {
    await notify(tx, { userId, kind: 'cashback_credited', details, at });
  }
};
