import { processorShare } from '../../../rules/payments.js';
import { lockCharge, updateCharge } from '../../queries/charges.js';
import { insertRefund } from '../../queries/refunds.js';
import { insertWalletTxn } from '../../queries/wallet.js';
import { requestRefund } from './requestRefund.js';
import { tellPayer } from './tellPayer.js';

const returnToWallet = async (tx, { id: chargeId, userId, walletPaise }, at) => {
  const money = { chargeId, amountPaise: walletPaise, createdAt: at };
  await insertRefund(tx, { ...money, destination: 'wallet', status: 'processed', endedAt: at });
  await insertWalletTxn(tx, { ...money, userId, reason: 'returned', spendableAt: at });
};

/**
 * Ends a charge whose purpose will not be fulfilled, and is safe to repeat. Whatever was paid goes
 * back to where it came from. An unpaid charge lapses, and the sweep then cancels its link.
 */
export const closeCharge = async (tx, chargeId, at) => {
  const charge = await lockCharge(tx, chargeId);
  if (charge.walletPaise > 0) await returnToWallet(tx, charge, at);

  if (charge.status === 'pending') {
    await updateCharge(tx, chargeId, { status: 'lapsed', nextCheckAt: at });
  } else if (charge.paymentId) {
    const refund = await requestRefund(tx, chargeId, processorShare(charge), at);
    if (refund) await tellPayer(tx, 'refund_requested', refund, at);
  }
};
