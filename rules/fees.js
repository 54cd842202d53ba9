const LEAST_TELE_FEE_PAISE = 100;

/** No fee means no teleconsults, and the processor takes nothing under ₹1. */
export const isTeleFee = paise => paise === 0 || paise >= LEAST_TELE_FEE_PAISE;
