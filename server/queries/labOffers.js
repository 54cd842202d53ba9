import { indiaDate } from '../../rules/time.js';
import { sql } from '../database/sql.js';
import { nextSlotOf } from './nextSlot.js';
import { isLicensedOn } from './sellers.js';

export const findComparedTest = (db, id) =>
  db.one(sql`select id, name, kind, preparation from lab_tests where id = ${id}`);

export const listLabOffers = (db, { testId, cityId }, now) =>
  db.all(sql`
    select o.*, ${nextSlotOf(sql`o.partner_id`, {}, now)} as next_slot
    from lab_offers o
    where o.test_id = ${testId} and o.city_id = ${cityId} and ${isLicensedOn(indiaDate(now))}`);
