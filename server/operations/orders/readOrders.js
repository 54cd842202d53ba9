import { found } from '../../../rules/Problem.js';
import { withLatinDigits } from '../../../rules/typed.js';
import {
  countOrdersFor,
  findOrderFor,
  listDeliveredOrders,
  listOrdersFor,
} from '../../queries/orderViews.js';
import { settleCharge } from '../payments/settleCharge.js';

const REPEATS = { shown: 5, lookedAt: 30 };

/** Reading an unpaid order asks the processor, so the app learns of a payment with no webhook. */
export const readOrder = async (context, caller, id) => {
  const order = found(await findOrderFor(context.database, caller, id));
  if (order.status !== 'pending_payment') return order;

  await settleCharge(context, order.chargeId);
  return found(await findOrderFor(context.database, caller, id));
};

export const listOrders = async ({ database }, caller, { q = '', ...filters }) => {
  const words = withLatinDigits(q).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const [page, counts] = await Promise.all([
    listOrdersFor(database, caller, { ...filters, words }),
    countOrdersFor(database, caller),
  ]);
  return { ...page, counts };
};

const basketOf = ({ memberId, items }) =>
  [memberId, ...items.map(item => item.medicineId).sort()].join();

/** Delivered orders worth placing again, each basket once. */
export const listRepeats = async ({ database, clock }, caller) => {
  const range = { now: clock.now(), limit: REPEATS.lookedAt };
  const orders = await listDeliveredOrders(database, caller.id, range);
  const baskets = orders.map(basketOf);
  const distinct = orders.filter((_, index) => baskets.indexOf(baskets[index]) === index);
  return { items: distinct.slice(0, REPEATS.shown), next: null };
};
