import { isTeleFee } from '../../../rules/fees.js';
import { found, Problem } from '../../../rules/Problem.js';
import { findPartner, hasLabTest, storeLabPrice, updateFees } from '../../queries/partnerDesk.js';

/** Appointments keep the fee at which they were booked. */
export const setFees = async ({ database }, { partnerId }, doctorId, fees) => {
  if (!isTeleFee(fees.teleFeePaise ?? 0)) throw new Problem('tele_fee_too_low');
  return found(await updateFees(database, partnerId, doctorId, fees));
};

export const setLabPrice = async ({ database }, { partnerId }, testId, price) => {
  if ((await findPartner(database, partnerId)).type !== 'lab') throw new Problem('wrong_role');
  found(await hasLabTest(database, testId));
  await storeLabPrice(database, { testId, partnerId }, price);
  return { ok: true };
};
