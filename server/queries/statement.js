import { sql } from '../database/sql.js';

// Money that came after its charge had lapsed is dated, and measured, by its refund.
const payments = sql`
  select c.id, coalesce(o.partner_id, case when a.id is null then d.partner_id else a.partner_id end) as partner_id,
    coalesce(o.placed_at, a.created_at, late.created_at) as paid_at,
    case when c.payment_id is not null
      then coalesce(late.amount_paise, c.total_paise - c.wallet_paise) end as online_paise,
    c.wallet_paise, c.created_at
  from charges c
  left join orders o on o.charge_id = c.id
  left join appointments a on a.charge_id = c.id
  left join holds h on h.charge_id = c.id
  left join doctors d on d.id = h.doctor_id
  left join refunds late on late.charge_id = c.id and late.destination = 'processor'`;

const entries = sql`
  select o.partner_id, o.placed_at as at, entry.*
  from orders o, lateral (values
    ('orders', 1), ('listed', o.subtotal_paise), ('discounts', o.discount_paise)
  ) entry (figure, amount)
  union all
  select a.partner_id, e.at, entry.*
  from appointments a join appointment_events e on e.appointment_id = a.id, lateral (values
    ('visits', 1), ('listed', a.listed_paise), ('discounts', a.listed_paise - a.price_paise)
  ) entry
  where e.status = 'completed' and a.kind <> 'tele'
  union all
  select a.partner_id, a.created_at, entry.*
  from appointments a, lateral (values ('teleconsults', 1), ('listed', a.listed_paise)) entry
  where a.kind = 'tele'
  union all
  select partner_id, paid_at, 'collected', online_paise from payments
  union all
  select partner_id, created_at, 'walletSpent', wallet_paise from payments
  union all
  select p.partner_id, r.created_at,
    case when r.destination = 'wallet' then 'walletReturned'
      when r.status = 'processed' then 'refunded' else 'refundsOwed' end,
    r.amount_paise
  from refunds r join payments p on p.id = r.charge_id
  union all
  select a.partner_id, t.created_at,
    case t.reason when 'reversal' then 'cashbackReversed' else 'cashback' end, abs(t.amount_paise)
  from wallet_txns t join appointments a on a.id = t.appointment_id
  where t.reason in ('opd_cashback', 'reversal')`;

/** Each partner's `figures` from one instant up to another. Doctors with no partner share a row. */
export const sumByPartner = (db, from, until) =>
  db.all(sql`
    with payments as (${payments}), sums as (
      select partner_id, figure, sum(amount) as amount from (${entries}) entries
      where at >= ${from} and at < ${until} and amount > 0
      group by partner_id, figure)
    select p.code, p.name, p.type, p.city_id, json_object_agg(figure, amount) as figures
    from sums left join partners p on p.id = sums.partner_id
    group by p.id order by p.code`);

export const listCashbackOf = (db, phone) =>
  db.all(sql`
    select a.id, a.start, t.amount_paise, p.name as partner_name,
      exists (select from wallet_txns where appointment_id = a.id and reason = 'reversal') as is_reversed
    from users u
    join wallet_txns t on t.user_id = u.id and t.reason = 'opd_cashback'
    join appointments a on a.id = t.appointment_id
    join partners p on p.id = a.partner_id
    where u.phone = ${phone} order by a.start desc`);
