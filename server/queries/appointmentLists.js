import { isOpen, RUNNING_LATE } from '../../rules/appointments.js';
import { before, indiaDate } from '../../rules/time.js';
import { selectPage } from '../database/paging.js';
import { sql, when } from '../database/sql.js';
import { ownedBy, selectAppointmentsFor } from './appointmentViews.js';
import { mentions } from './mentions.js';
import { onDate } from './onDate.js';

const OPEN = sql`a.status in ('booked', 'confirmed')`;

const upcoming = now => sql`(${OPEN} and a.start >= ${before(now, RUNNING_LATE)})`;

const NAME_AND_PHONES = sql`concat_ws(' ',
  (select concat_ws(' ', name, phone_spellings(phone)) from members where id = a.member_id),
  (select phone_spellings(phone) from users where id = a.user_id))`;

/** What lies ahead comes soonest first, and history latest first. */
export const listAppointments = (db, caller, filters, now) => {
  const { when: period, date, kind, memberId, doctorId, q, after, limit } = filters;
  const statuses = filters.status?.split(',');
  const onlyOpen = period === 'open' || statuses?.every(status => isOpen({ status }));
  const isAhead = period === 'upcoming' || onlyOpen || date;

  return selectPage(
    db,
    sql`${selectAppointmentsFor(caller)}
      and ${date ? onDate(sql`a.start`, date) : sql`true`}
      ${when(onlyOpen, sql`and ${OPEN}`)}
      ${when(period === 'upcoming', sql`and ${upcoming(now)}`)}
      ${when(period === 'past', sql`and not ${upcoming(now)}`)}
      ${when(statuses, sql`and a.status = any(${statuses})`)}
      ${when(kind, sql`and a.kind = ${kind}`)}
      ${when(memberId, sql`and a.member_id = ${memberId}`)}
      ${when(doctorId, sql`and a.doctor_id = ${doctorId}`)}
      ${mentions(NAME_AND_PHONES, q)}`,
    { by: { start: sql`a.start`, id: sql`a.id` }, descending: !isAhead, after, limit }
  );
};

/** The numbers on a console's filters. */
export const countAppointments = (db, caller, now) => {
  const count = condition =>
    sql`(select count(*) from appointments a where ${ownedBy(caller)} and ${condition})`;
  return db.one(sql`
    select ${count(sql`a.status = 'booked'`)} as new,
      ${count(onDate(sql`a.start`, indiaDate(now)))} as today,
      ${count(upcoming(now))} as upcoming`);
};
