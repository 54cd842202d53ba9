import { assertOrderMove, isUnfulfilled, REFILL_AFTER } from '../../../rules/orders.js';
import { Problem } from '../../../rules/Problem.js';
import { after } from '../../../rules/time.js';
import { insertOrderEvent, lockOrder, updateOrder } from '../../queries/orders.js';
import { notify } from '../notices/notify.js';
import { closeCharge } from '../payments/closeCharge.js';

export const tellCustomer = (tx, kind, { id, userId, number, totalPaise }, at) => {
  const details = { orderId: id, orderNumber: number, amountPaise: totalPaise };
  return notify(tx, { userId, kind, details, at });
};

/** Someone who never paid has lost nothing, and is told so without an SMS. */
const noticeKindOf = (order, status) =>
  status === 'cancelled' && !order.placedAt ? 'order_unpaid' : `order_${status}`;

/**
 * Every change of an order's status, with its refund and its notice. `by` is a caller or
 * `{ role: 'system' }`. Asking for the status that the order already has does nothing.
 */
export const moveOrder = async (tx, { id }, { status, reason, by, at }) => {
  const order = await lockOrder(tx, id);
  if (order.status === status) return;
  assertOrderMove(order.status, status, by.role);
  if (status === 'cancelled' && by.role === 'partner' && !reason) {
    throw new Problem('order_reason_needed');
  }

  await updateOrder(tx, id, {
    status,
    ...(status === 'placed' && { placedAt: at }),
    ...(status === 'delivered' && order.hasMonthly && { refillAt: after(at, REFILL_AFTER) }),
  });
  await insertOrderEvent(tx, { orderId: id, status, reason, byRole: by.role, byUserId: by.id, at });
  if (by.role !== 'patient') await tellCustomer(tx, noticeKindOf(order, status), order, at);
  if (isUnfulfilled({ status })) await closeCharge(tx, order.chargeId, at);
};
