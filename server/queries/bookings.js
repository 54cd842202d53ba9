import { indiaDate } from '../../rules/time.js';
import { rowValues, sql, when } from '../database/sql.js';
import { isLicensedOn } from './sellers.js';

const overlapping = ({ memberId, start, endsAt, exceptId }) => sql`
  exists (
    select from appointments
    where member_id = ${memberId} and ends_at > ${start} and start < ${endsAt}
      and status in ('booked', 'confirmed') ${when(exceptId, sql`and id <> ${exceptId}`)})`;

/** Whether a member has an open appointment between `start` and `endsAt`. */
export const hasOverlap = (db, span) => db.value(sql`select ${overlapping(span)}`);

/** Only an active doctor at an active place sees patients in person. */
const doctorTerms = doctorId => sql`
  select d.id as doctor_id, d.partner_id, d.fee_paise, p.offer
  from doctors d join partners p on p.id = d.partner_id
  where d.id = ${doctorId} and d.active and p.active`;

const labTerms = (partnerId, testId, now) => sql`
  select partner_id, mrp_paise, discount_pct from lab_offers
  where partner_id = ${partnerId} and test_id = ${testId} and ${isLicensedOn(indiaDate(now))}`;

const TERMS_OF_KIND = {
  doctor: ({ doctorId, partnerId }) => sql`${doctorTerms(doctorId)} and p.id = ${partnerId}`,
  lab: ({ partnerId, labTestId }, now) => labTerms(partnerId, labTestId, now),
  tele: ({ doctorId }) =>
    sql`select from doctors where id = ${doctorId} and active and tele_enabled`,
};

/** Whether what an appointment was made for can still be booked, at the same place. */
export const isStillOffered = (db, appointment, now) =>
  db.value(sql`select exists (${TERMS_OF_KIND[appointment.kind](appointment, now)})`);

/** All that decides a booking, in one round trip. `partnerId` is null if it is not on offer. */
export const findBookingFacts = (db, slot, { userId, memberId, labTestId }, now) =>
  db.one(sql`
    select terms.*, ${overlapping({ ...slot, memberId })} as is_member_busy,
      (select count(*) from appointments
        where user_id = ${userId} and start > ${now} and charge_id is null
          and status in ('booked', 'confirmed')) as unpaid_count
    from members m
    left join (${labTestId ? labTerms(slot.ownerId, labTestId, now) : doctorTerms(slot.ownerId)}) terms
      on true
    where m.id = ${memberId} and m.owner_id = ${userId}`);

const leastBusyAgent = partnerId => sql`
  select u.id from users u
  where u.role = 'concierge' and u.active
    and u.city_id = (select city_id from partners where id = ${partnerId})
  order by (select coalesce(sum(open_tasks), 0) from concierge_loads where agent_id = u.id), random()
  limit 1`;

/** Stores an appointment with its first event, its tasks and its reminders, and gives its id. */
export const insertBooking = (tx, appointment, { taskTypes, sendAts }) =>
  tx.value(sql`
    with added as (
      insert into appointments ${rowValues(appointment)} returning id, user_id, created_at
    ), event as (
      insert into appointment_events (appointment_id, status, by_role, by_user_id, at)
      select id, 'booked', 'patient', user_id, created_at from added
    ), tasks as (
      insert into concierge_tasks (appointment_id, type, agent_id)
      select id, unnest(${taskTypes}::text[]), (${leastBusyAgent(appointment.partnerId)}) from added
    ), alerts as (
      insert into reminders (appointment_id, send_at)
      select id, unnest(${sendAts}::timestamptz[]) from added
    )
    select id from added`);
