import { DELETION_GRACE } from '../../../rules/accounts.js';
import { before } from '../../../rules/time.js';
import {
  eraseUser,
  listDeletionsAskedBefore,
  listOpenAppointments,
} from '../../queries/erasure.js';
import { listOpenOrders } from '../../queries/orders.js';
import { lockAndReadUser } from '../../queries/users.js';
import { moveAppointment } from '../appointments/moveAppointment.js';
import { moveOrder } from '../orders/moveOrder.js';
import { mailAboutDeletion } from './requestDeletion.js';

/** An unpaid teleconsult hold is left to lapse: with no member, a late payment is refunded. */
const eraseAccount = async (tx, id, at) => {
  const user = await lockAndReadUser(tx, id);
  // Another server erased it first, or the user has just changed their mind.
  if (!user?.deletionRequestedAt || at - user.deletionRequestedAt < DELETION_GRACE) return;

  const cancel = { status: 'cancelled', by: { role: 'system' }, at };
  for (const order of await listOpenOrders(tx, id)) await moveOrder(tx, order, cancel);
  for (const visit of await listOpenAppointments(tx, id)) {
    await moveAppointment(tx, visit, { ...cancel, reason: 'account_deleted' });
  }

  await eraseUser(tx, id);
  await mailAboutDeletion(tx, user, { template: 'deletion_done', nextAttemptAt: at });
};

export const eraseDueAccounts = async ({ database, clock, log }) => {
  const due = await listDeletionsAskedBefore(database, before(clock.now(), DELETION_GRACE));
  for (const { id } of due) {
    await database
      .transaction(tx => eraseAccount(tx, id, clock.now()))
      .catch(err => log.error({ err }, 'An erasure will be tried again'));
  }
};
