import { DAY, MINUTE } from './time.js';

/** The least that the processor takes. */
export const MIN_CHARGE_PAISE = 100;
export const MONTHLY_WALLET_LIMIT_PAISE = 100_000;

export const LINK_LIFETIME = 20 * MINUTE;
/** A payment that a bank first declined can still go through this much later. */
export const LATE_PAYMENT_WATCH = 3 * DAY;
/** How long the processor may keep refusing a refund before it counts as failed. */
export const REFUND_PATIENCE = 3 * DAY;

/** What the wallet pays of a total. It leaves the processor either nothing or at least ₹1. */
export const walletShare = (totalPaise, spendablePaise) => {
  if (spendablePaise >= totalPaise) return totalPaise;
  return Math.max(0, Math.min(spendablePaise, totalPaise - MIN_CHARGE_PAISE));
};

export const processorShare = ({ totalPaise, walletPaise }) => totalPaise - walletPaise;

/** `waitingPaise` is cash back for visits that have not started. A reversal can leave a debt. */
export const spendableOf = ({ balancePaise, waitingPaise, spentThisMonthPaise }) =>
  Math.max(
    0,
    Math.min(balancePaise - waitingPaise, MONTHLY_WALLET_LIMIT_PAISE - spentThisMonthPaise)
  );
