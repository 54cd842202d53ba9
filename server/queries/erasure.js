import { sql } from '../database/sql.js';

export const listDeletionsAskedBefore = (db, instant) =>
  db.all(
    sql`select id from users where deletion_requested_at <= ${instant} order by deletion_requested_at`
  );

export const listOpenAppointments = (db, userId) =>
  db.all(
    sql`select id from appointments where user_id = ${userId} and status in ('booked', 'confirmed')`
  );

/**
 * Clears the free text on the rows that stay, and deletes the user. The foreign keys do the rest:
 * personal rows go with it, and rows of money are left tied to nobody. The system's reasons are
 * codes, which staff still need.
 */
export const eraseUser = async (tx, userId) => {
  await tx.run(sql`
    with own_orders as (update orders set address = null where user_id = ${userId} returning id),
      own_visits as (update appointments set reason = null where user_id = ${userId} returning id),
      own_holds as (update holds set reason = null where user_id = ${userId}),
      order_reasons as (
        update order_events set reason = null
        where order_id in (table own_orders) and by_role <> 'system')
    update appointment_events set reason = null
    where appointment_id in (table own_visits) and by_role <> 'system'`);
  await tx.run(sql`delete from users where id = ${userId}`);
};
