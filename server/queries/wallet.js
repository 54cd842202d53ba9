import { selectPage } from '../database/paging.js';
import { rowValues, sql } from '../database/sql.js';

/** The new row, or nothing if its appointment or charge already has one for that reason. */
export const insertWalletTxn = (db, txn) =>
  db.one(sql`insert into wallet_txns ${rowValues(txn)} on conflict do nothing returning *`);

export const findCashback = (db, appointmentId) =>
  db.one(sql`
    select * from wallet_txns where appointment_id = ${appointmentId} and reason = 'opd_cashback'`);

/** Spending that was returned does not count towards the month in which it was spent. */
export const sumWallet = (db, userId, { now, monthStart }) =>
  db.one(sql`
    select coalesce(sum(t.amount_paise), 0) as balance_paise,
      coalesce(sum(t.amount_paise) filter (where t.charge_id is null and t.spendable_at > ${now}), 0)
        as waiting_paise,
      coalesce(-sum(t.amount_paise) filter (where c.created_at >= ${monthStart}), 0)
        as spent_this_month_paise
    from wallet_txns t left join charges c on c.id = t.charge_id
    where t.user_id = ${userId}`);

/** Newest first, each with the order or the appointment that caused it. */
export const listWalletTxns = (db, userId, page) =>
  selectPage(
    db,
    sql`
      select t.id, t.user_id, t.amount_paise, t.reason, t.spendable_at, t.created_at,
        o.id as order_id, o.number as order_number,
        coalesce(visit.id, consult.id) as appointment_id, d.name as doctor_name
      from wallet_txns t
        left join orders o on o.charge_id = t.charge_id
        left join appointments visit on visit.id = t.appointment_id
        left join appointments consult on consult.charge_id = t.charge_id
        left join doctors d on d.id = coalesce(visit.doctor_id, consult.doctor_id)
      where t.user_id = ${userId}`,
    { ...page, by: { id: sql`t.id` }, descending: true }
  );
