import { assignments, rowValues, sql } from '../database/sql.js';

/** The new row, or nothing if that money is already on its way back. */
export const insertRefund = (db, refund) =>
  db.one(sql`insert into refunds ${rowValues(refund)} on conflict do nothing returning *`);

export const findRefund = (db, id) => db.one(sql`select * from refunds where id = ${id}`);

export const findAwaitedRefund = (db, processorRefundId) =>
  db.one(sql`
    select * from refunds where status = 'requested' and processor_refund_id = ${processorRefundId}`);

/** The changed row, or nothing if the refund has moved on since it was read. */
export const updateRefund = (db, { id, status, round }, changes) =>
  db.one(sql`
    update refunds set ${assignments(changes)}
    where id = ${id} and status = ${status} and round = ${round} returning *`);

/** Takes refunds that are due, and books each one's next try: 5 s on, doubling up to an hour. */
export const claimDueRefunds = (db, { now, limit }) =>
  db.all(sql`
    with due as (
      select id from refunds where status = 'requested' and next_attempt_at <= ${now}
      order by next_attempt_at limit ${limit} for no key update skip locked)
    update refunds r
    set attempts = attempts + 1,
      next_attempt_at = ${now}::timestamptz + least(5 * 2 ^ least(attempts, 10), 3600) * interval '1 s'
    from due where r.id = due.id returning r.*`);

/** Who paid a charge, and for which order or appointment. */
export const findPayer = (db, chargeId) =>
  db.one(sql`
    select c.user_id, json_strip_nulls(json_build_object('orderId', o.id, 'appointmentId', a.id)) as cause
    from charges c
      left join orders o on o.charge_id = c.id
      left join appointments a on a.charge_id = c.id
    where c.id = ${chargeId}`);

/** A select's column that holds the refunds of the charge at `chargeId`, itself a column. */
export const refundsOf = chargeId => sql`(
  select coalesce(json_agg(json_build_object(
      'id', r.id, 'amountPaise', r.amount_paise, 'status', r.status, 'destination', r.destination,
      'createdAt', r.created_at, 'endedAt', r.ended_at) order by r.destination), '[]')
  from refunds r where r.charge_id = ${chargeId})`;

export const isRefunded = (db, chargeId) =>
  db.value(sql`select exists (select from refunds where charge_id = ${chargeId})`);
