import { UNANSWERED_ORDER_LIFETIME } from '../../rules/orders.js';
import { before, MINUTE, SECOND } from '../../rules/time.js';
import { noticeRefill } from '../operations/orders/noticeRefill.js';
import { cancelUnanswered } from '../operations/orders/orderOutcomes.js';
import { workThrough } from '../operations/workThrough.js';
import { listUnansweredOrders } from '../queries/orders.js';
import { listUnnoticedRefills } from '../queries/refills.js';

const cancelUnansweredOrders = context => {
  const placedBefore = before(context.clock.now(), UNANSWERED_ORDER_LIFETIME);
  return workThrough(
    context,
    limit => listUnansweredOrders(context.database, { placedBefore, limit }),
    order => cancelUnanswered(context, order)
  );
};

const noticeRefills = context =>
  workThrough(
    context,
    limit => listUnnoticedRefills(context.database, { now: context.clock.now(), limit }),
    order => noticeRefill(context, order)
  );

export const jobs = [
  { name: 'cancel unanswered orders', every: 30 * SECOND, run: cancelUnansweredOrders },
  { name: 'send refill notices', every: MINUTE, run: noticeRefills },
];
