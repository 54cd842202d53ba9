import { assignments, rowValues, sql } from '../database/sql.js';
import { refundsOf } from './refunds.js';

const holdsOf = userId => sql`
  select h.*, c.total_paise as price_paise, c.wallet_paise, c.payment_id,
    case when h.status = 'held' then c.pay_url end as pay_url,
    json_build_object('name', d.name, 'specialty', d.specialty) as doctor,
    ${refundsOf(sql`h.charge_id`)} as refunds
  from holds h join charges c on c.id = h.charge_id join doctors d on d.id = h.doctor_id
  where h.user_id = ${userId}`;

export const findHold = (db, userId, id) => db.one(sql`${holdsOf(userId)} and h.id = ${id}`);

export const findLiveHold = (db, userId) => db.one(sql`${holdsOf(userId)} and h.status = 'held'`);

export const findHoldByCharge = (db, chargeId) =>
  db.one(sql`select * from holds where charge_id = ${chargeId}`);

export const insertHold = (db, hold) =>
  db.value(sql`insert into holds ${rowValues(hold)} returning id`);

export const endHold = (db, id, outcome) =>
  db.run(sql`update holds set reason = null, ${assignments(outcome)} where id = ${id}`);
