import { OPEN_ORDER_STATUSES } from '../../rules/orders.js';
import { assignments, rowValues, sql } from '../database/sql.js';

export const insertOrder = (db, order) =>
  db.value(sql`insert into orders ${rowValues(order)} returning id`);

export const insertOrderItems = (db, orderId, items) =>
  db.run(sql`
    insert into order_items (order_id, position, medicine_id, qty, monthly, mrp_paise, discount_pct)
    select ${orderId}, position, (item->>'medicineId')::uuid, (item->>'qty')::int,
      (item->>'monthly')::boolean, (item->>'mrpPaise')::int, (item->>'discountPct')::int
    from json_array_elements(${JSON.stringify(items)}) with ordinality as lines (item, position)`);

export const insertOrderEvent = (db, event) =>
  db.run(sql`insert into order_events ${rowValues(event)}`);

/** Locks its charge first, as a payment does. */
export const lockOrder = async (tx, id) => {
  await tx.run(sql`
    select from charges where id = (select charge_id from orders where id = ${id}) for no key update`);
  return tx.one(sql`
    select o.*, exists (select from order_items where order_id = o.id and monthly) as has_monthly
    from orders o where id = ${id} for no key update`);
};

export const updateOrder = (db, id, changes) =>
  db.run(sql`update orders set ${assignments(changes)} where id = ${id}`);

export const findOrderByCharge = (db, chargeId) =>
  db.one(sql`select * from orders where charge_id = ${chargeId}`);

export const findOrderByNumber = (db, number) =>
  db.one(sql`select * from orders where number = ${number}`);

export const listOpenOrders = (db, userId) =>
  db.all(sql`
    select * from orders where user_id = ${userId} and status = any(${OPEN_ORDER_STATUSES}) order by id`);

export const listUnansweredOrders = (db, { placedBefore, limit }) =>
  db.all(sql`
    select id from orders where status = 'placed' and placed_at <= ${placedBefore}
    order by placed_at limit ${limit}`);

/** One of the owner's records, kept from being deleted until the transaction ends. */
export const holdRecord = (tx, ownerId, id) =>
  tx.one(sql`
    select member_id, type from records where id = ${id} and owner_id = ${ownerId} for share`);
