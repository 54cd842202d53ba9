import { DELIVERY_STEPS, REFILL_STAYS_DUE } from '../../rules/orders.js';
import { before } from '../../rules/time.js';
import { sql } from '../database/sql.js';

/** Whether the order `o` has a monthly line that is running out and has not been bought again. */
export const isRefillDue = now => sql`(
  o.member_id is not null and o.refill_at is not null
  and o.refill_at between ${before(now, REFILL_STAYS_DUE)} and ${now}
  and exists (
    select from order_items line
    where line.order_id = o.id and line.monthly and not exists (
      select from orders later join order_items again on again.order_id = later.id
      where later.member_id = o.member_id and later.id > o.id
        and later.status = any(${DELIVERY_STEPS}) and again.medicine_id = line.medicine_id)))`;

export const listUnnoticedRefills = (db, { now, limit }) =>
  db.all(sql`
    select id from orders where refill_at <= ${now} and not refill_noticed
    order by refill_at limit ${limit}`);

/** The order, with `refillDue`, for the one process that gets to it first. */
export const claimRefill = (tx, id, now) =>
  tx.one(sql`
    update orders o set refill_noticed = true where id = ${id} and not refill_noticed
    returning o.*, ${isRefillDue(now)} as refill_due`);
