import { modesServing } from '../../rules/schedules.js';
import { selectPage } from '../database/paging.js';
import { sql, when } from '../database/sql.js';
import { isFreeNow } from './availability.js';
import { nextSlotOf } from './nextSlot.js';

const OFFERS = {
  in_person: sql`p.id is not null`,
  tele: sql`d.tele_enabled`,
  any: sql`(d.tele_enabled or exists (select from partners where id = d.partner_id and active))`,
};

/** A doctor whose place is inactive is left with teleconsults, like one who has no place. */
const practising = (mode = 'any') => sql`
  from doctors d left join partners p on p.id = d.partner_id and p.active
  where d.active and ${OFFERS[mode]}`;

const nextSlot = ({ mode, date }, now) =>
  nextSlotOf(sql`d.id`, { modes: mode && modesServing(mode), date }, now);

const profile = (filters, now) => sql`
  d.*, ${isFreeNow(now)} as available_now, ${nextSlot(filters, now)} as next_slot,
  (select to_json(place) from (
    select id, type, name, city_id as "cityId", address, locality, phone, lat, lon, offer
    from partners where id = d.partner_id and active) place) as partner`;

const matching = (filters, now) => {
  const { specialty, patterns, date, availableNow } = filters;
  const text = sql`lower(concat_ws(' ', d.name, d.specialty, p.name))`;
  return sql`
    ${when(specialty, sql`and lower(d.specialty) = lower(${specialty})`)}
    ${when(patterns.length, sql`and ${text} ~ all(${patterns})`)}
    ${when(availableNow, sql`and ${isFreeNow(now)}`)}
    ${when(date, sql`and ${nextSlot(filters, now)} is not null`)}`;
};

/** Lets the trigram indexes narrow a search of the whole country by its first word. */
const narrowed = ({ patterns: [first] }) =>
  when(
    first,
    sql`and (lower(d.name || ' ' || d.specialty) ~ ${first}
      or d.partner_id = any(array(select id from partners where lower(name) ~ ${first})))`
  );

export const findDoctorProfile = (db, id, now) =>
  db.one(sql`select ${profile({}, now)} ${practising()} and d.id = ${id}`);

export const listDoctorsByName = (db, { after, limit, ...filters }, now) =>
  selectPage(
    db,
    sql`
      select ${profile(filters, now)} ${practising(filters.mode)}
      ${narrowed(filters)} ${matching(filters, now)}`,
    { by: { name: sql`d.name`, id: sql`d.id` }, after, limit }
  );

/**
 * A city's doctors, nearest `origin` first. Each `offset 0` keeps PostgreSQL from flattening its
 * subquery, so it walks the places outwards and stops once the page is full.
 */
export const listDoctorsNear = (db, { cityId, origin, after, limit, ...filters }, now) => {
  const degreeEast = Math.cos((origin.lat * Math.PI) / 180);
  return selectPage(
    db,
    sql`
      select ${profile(filters, now)}, p.remoteness
      from (
        select id, name,
          (lat - ${origin.lat}) ^ 2 + ((lon - ${origin.lon}) * ${degreeEast}) ^ 2 as remoteness
        from partners where city_id = ${cityId} and active order by remoteness offset 0
      ) p, lateral (
        select * from doctors d
        where d.partner_id = p.id ${matching(filters, now)} offset 0
      ) d
      where d.active`,
    { by: { remoteness: sql`p.remoteness`, id: sql`d.id` }, after, limit }
  );
};

export const listSpecialties = (db, { mode, cityId }) =>
  db.all(sql`
    select min(specialty) as name, sum(doctors) as doctors
    from (
      select d.specialty, count(*) as doctors ${practising(mode)}
        ${when(cityId, sql`and p.city_id = ${cityId}`)}
      group by 1
    ) spellings
    group by lower(specialty) order by 1`);
