import { afterEach } from 'node:test';

import { sql } from '../../../server/database/sql.js';
import { makeOrder, makeShop } from '../../support/makeOrders.js';
import { worldForFile } from '../../support/worldForFile.js';

export const world = await worldForFile();

afterEach(() => {
  world.processor.recover();
  world.processor.newRefundStatus = 'processed';
});

/** A shop of its own, with one order in it. */
export const shopWithOrder = async fields => {
  const shop = await makeShop(world);
  return { ...shop, order: await makeOrder(world, shop.patient, shop.pharmacy, fields) };
};

export const move = (caller, { id }, status, reason) =>
  caller.post(`/orders/${id}/status`, { status, reason });

export const wait = ms => {
  world.clock.advance(ms);
  return world.runJobs();
};

/** From the list, since reading one order would settle it. */
export const stored = async (patient, order) =>
  (await patient.get('/orders')).items.find(({ id }) => id === order.id);

export const refundsShown = ({ refunds }) =>
  refunds.map(
    ({ amountPaise, status, destination }) => `${amountPaise} ${status} to ${destination}`
  );

/** What the processor itself has sent back, or tried to. */
export const refundsMade = ({ payUrl }) => {
  const [payment] = world.processor.linkAt(payUrl).payments ?? [];
  return world.processor.refunds.filter(refund => refund.payment_id === payment?.payment_id);
};

export const noticesOf = ({ id }) =>
  world.database.value(
    sql`select array(select kind from notices where user_id = ${id} order by id)`
  );
