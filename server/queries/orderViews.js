import { ORDER_STAGES } from '../../rules/orders.js';
import { selectPage } from '../database/paging.js';
import { sql, when } from '../database/sql.js';
import { mentions } from './mentions.js';
import { isRefillDue } from './refills.js';
import { refundsOf } from './refunds.js';

const COLUMNS = sql`
  o.*, c.payment_id, c.wallet_paise, c.pay_url, c.expires_at as pay_by,
  (select json_agg(json_build_object(
      'medicineId', i.medicine_id, 'qty', i.qty, 'monthly', i.monthly, 'mrpPaise', i.mrp_paise,
      'discountPct', i.discount_pct, 'name', d.name, 'strength', d.strength,
      'packSize', d.pack_size, 'salt', d.salt, 'form', d.form, 'sale', d.sale) order by i.position)
    from order_items i join medicines d on d.id = i.medicine_id where i.order_id = o.id) as items,
  (select json_agg(json_build_object(
      'status', e.status, 'byRole', e.by_role, 'reason', e.reason, 'at', e.at) order by e.id)
    from order_events e where e.order_id = o.id) as events,
  (select json_build_object(
      'name', p.name, 'licenceNo', p.licence_no, 'locality', p.locality, 'phone', p.phone)
    from partners p where p.id = o.partner_id) as partner,
  (select json_build_object(
      'name', m.name, 'relation', m.relation, 'dob', m.dob, 'sex', m.sex, 'phone', m.phone,
      'allergies', m.allergies)
    from members m where m.id = o.member_id) as member,
  (select json_build_object('name', u.name, 'phone', u.phone)
    from users u where u.id = o.user_id) as contact,
  ${refundsOf(sql`o.charge_id`)} as refunds`;

const TABLES = sql`orders o join charges c on c.id = o.charge_id`;

const seenBy = ({ role, id, partnerId }) =>
  role === 'partner'
    ? sql`o.partner_id = ${partnerId} and o.placed_at is not null`
    : sql`o.user_id = ${id}`;

export const findOrderFor = (db, caller, id) =>
  db.one(sql`select ${COLUMNS} from ${TABLES} where o.id = ${id} and ${seenBy(caller)}`);

/** Newest first. */
export const listOrdersFor = (db, caller, { stage, memberId, words, ...page }) =>
  selectPage(
    db,
    sql`
      select ${COLUMNS} from ${TABLES} where ${seenBy(caller)}
        ${when(stage, sql`and o.status = any(${ORDER_STAGES[stage]})`)}
        ${when(memberId, sql`and o.member_id = ${memberId}`)}
        ${mentions(sql`o.search_text`, words.join(' '))}`,
    { ...page, by: { id: sql`o.id` }, descending: true }
  );

export const countOrdersFor = (db, caller) =>
  db.one(sql`
    select count(*) as all,
      count(*) filter (where status = any(${ORDER_STAGES.new})) as new,
      count(*) filter (where status = any(${ORDER_STAGES.active})) as active,
      count(*) filter (where status = any(${ORDER_STAGES.closed})) as closed
    from orders o where ${seenBy(caller)}`);

/** Those due a refill first, then the newest. */
export const listDeliveredOrders = (db, userId, { now, limit }) =>
  db.all(sql`
    select ${COLUMNS}, ${isRefillDue(now)} as refill_due from ${TABLES}
    where o.user_id = ${userId} and o.status = 'delivered'
    order by refill_due desc, o.id desc limit ${limit}`);
