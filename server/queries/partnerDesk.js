import { selectPage } from '../database/paging.js';
import { assignments, rowValues, sql, when } from '../database/sql.js';
import { mentions } from './mentions.js';

const BY_NAME = { name: sql`name`, id: sql`id` };

export const findPartner = (db, id) => db.one(sql`select * from partners where id = ${id}`);

export const setPartnerOffer = (db, id, offer) =>
  db.one(sql`update partners set offer = ${offer} where id = ${id} returning *`);

export const listOwnDoctors = (db, partnerId, { q, after, limit }) =>
  selectPage(
    db,
    sql`
      select *, array(
          select distinct weekday from weekly_hours where owner_id = doctors.id order by 1) as weekdays
      from doctors
      where partner_id = ${partnerId} and active ${mentions(sql`name || ' ' || specialty`, q)}`,
    { by: BY_NAME, after, limit }
  );

export const updateFees = (db, partnerId, id, fees) =>
  db.one(sql`
    update doctors set ${assignments(fees)}
    where id = ${id} and partner_id = ${partnerId} returning *`);

/** The catalogue's tests that a lab has priced or, unless `listed`, those that it has not. */
export const listOwnLabPrices = (db, partnerId, { listed, q, after, limit }) =>
  selectPage(
    db,
    sql`
      select id, name, kind, mrp_paise, discount_pct, available, price.offer,
        test.offer and (select offer from partners where id = ${partnerId}) as offer_allowed
      from lab_tests test left join lab_prices price on test_id = id and partner_id = ${partnerId}
      where test_id is ${when(listed, sql`not`)} null ${mentions(sql`name || ' ' || code`, q)}`,
    { by: BY_NAME, after, limit }
  );

export const hasLabTest = (db, id) => db.value(sql`select true from lab_tests where id = ${id}`);

export const storeLabPrice = (db, key, price) =>
  db.run(sql`
    insert into lab_prices ${rowValues({ ...key, ...price })}
    on conflict (test_id, partner_id) do update set ${assignments(price)}`);
