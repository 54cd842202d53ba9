import { modesServing } from '../../rules/schedules.js';
import { selectPage } from '../database/paging.js';
import { sql, when } from '../database/sql.js';
import { isFreeNow } from './availability.js';
import { nextSlotOf } from './nextSlot.js';

const FARTHEST = sql`1e6::float8`;

const OFFERS = {
  in_person: sql`p.id is not null`,
  tele: sql`d.tele_enabled`,
  any: sql`(p.id is not null or d.tele_enabled)`,
};

/** A doctor whose place is inactive is left with teleconsults, like one who has no place. */
const practising = ({ mode = 'any', cityId }) => sql`
  from doctors d left join partners p on p.id = d.partner_id and p.active
  where d.active and ${OFFERS[mode]} ${when(cityId, sql`and p.city_id = ${cityId}`)}`;

/** Grows with distance, and needs no trigonometry for each row. */
const remoteness = ({ lat, lon }) => sql`
  coalesce((p.lat - ${lat}) ^ 2 + ((p.lon - ${lon}) * ${Math.cos((lat * Math.PI) / 180)}) ^ 2, ${FARTHEST})`;

const rankFor = ({ mode, origin }, now) => {
  if (mode === 'tele') return sql`(not ${isFreeNow(now)})::int`;
  return origin ? remoteness(origin) : FARTHEST;
};

const nextSlot = ({ mode, date }, now) =>
  nextSlotOf(sql`d.id`, { modes: mode && modesServing(mode), date }, now);

const profile = (filters, now) => sql`
  d.*, ${isFreeNow(now)} as available_now, ${nextSlot(filters, now)} as next_slot,
  (select to_json(place) from (
    select id, type, name, city_id as "cityId", address, locality, phone, lat, lon, offer
    from partners where id = d.partner_id and active) place) as partner`;

export const findDoctorProfile = (db, id, now) =>
  db.one(sql`select ${profile({}, now)} ${practising({})} and d.id = ${id}`);

/**
 * Nearest first or, for teleconsults, whoever is available now. `offset 0` makes PostgreSQL sort the
 * doctors before it looks at slots, so it reads the slots of only as many as fill the page.
 */
export const listDoctorProfiles = (db, filters, now) => {
  const { specialty, words, date, availableNow, after, limit } = filters;
  const patterns = words.map(word => `%${word}%`);
  return selectPage(
    db,
    sql`
      select ${profile(filters, now)} from (
        select d.*, ${rankFor(filters, now)} as rank ${practising(filters)}
          ${when(specialty, sql`and lower(d.specialty) = lower(${specialty})`)}
          ${when(availableNow, sql`and ${isFreeNow(now)}`)}
          ${when(words.length, sql`and lower(concat_ws(' ', d.name, d.specialty, p.name)) like all(${patterns})`)}
        order by rank, d.id offset 0) d
      where ${date ? sql`${nextSlot(filters, now)} is not null` : sql`true`}`,
    { by: { rank: sql`d.rank`, id: sql`d.id` }, after, limit }
  );
};

export const listSpecialties = (db, filters) =>
  db.all(sql`
    select min(d.specialty) as name, count(*) as doctors ${practising(filters)}
    group by lower(d.specialty) order by 1`);
