/** The orders and appointments that stand in the way of deleting a member or a record. */
import { OPEN_ORDER_STATUSES } from '../../rules/orders.js';
import { before, DAY } from '../../rules/time.js';
import { sql } from '../database/sql.js';

const findOpenOrder = (db, condition) =>
  db.one(sql`
    select id as order_id, number as order_number from orders
    where ${condition} and status = any(${OPEN_ORDER_STATUSES})
    order by number limit 1`);

export const findOpenOrderFor = (db, memberId) => findOpenOrder(db, sql`member_id = ${memberId}`);

export const findOpenOrderWith = (db, recordId) =>
  findOpenOrder(db, sql`prescription_record_id = ${recordId}`);

/** A visit that its desk never closed stops counting after a day, since the patient cannot close it. */
export const findOpenVisitFor = (db, memberId, now) =>
  db.one(sql`
    select id as appointment_id, start from appointments
    where member_id = ${memberId} and status in ('booked', 'confirmed')
      and start > ${before(now, DAY)}
    union all
    select null, start from holds where member_id = ${memberId} and status = 'held'
    order by start limit 1`);

export const deleteMember = (db, id) => db.run(sql`delete from members where id = ${id}`);
