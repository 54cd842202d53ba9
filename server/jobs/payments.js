import { after, SECOND } from '../../rules/time.js';
import { nextCheckOf } from '../operations/payments/nextCheck.js';
import { sendRefund } from '../operations/payments/sendRefund.js';
import { settleCharge } from '../operations/payments/settleCharge.js';
import { workThrough } from '../operations/workThrough.js';
import { claimDueCharges, scheduleCheck } from '../queries/charges.js';
import { claimDueRefunds } from '../queries/refunds.js';

/** After this long, a charge claimed by a process that died is due again. */
const CLAIM_LIFETIME = 20 * SECOND;

const sweepCharges = context => {
  const { database, clock } = context;
  const claim = limit => {
    const now = clock.now();
    return claimDueCharges(database, { now, until: after(now, CLAIM_LIFETIME), limit });
  };
  return workThrough(context, claim, async ({ id }) => {
    const charge = await settleCharge(context, id);
    // One that has just lapsed is due at once, to have its link cancelled.
    if (charge.nextCheckAt > clock.now()) {
      await scheduleCheck(database, charge, nextCheckOf(charge, clock.now()));
    }
  });
};

const sendRefunds = context =>
  workThrough(
    context,
    limit => claimDueRefunds(context.database, { now: context.clock.now(), limit }),
    refund => sendRefund(context, refund)
  );

export const jobs = [
  { name: 'settle unpaid charges', every: SECOND, run: sweepCharges },
  { name: 'send refunds', every: SECOND, run: sendRefunds },
];
