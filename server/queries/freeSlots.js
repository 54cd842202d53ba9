import { sql, when } from '../database/sql.js';

const freeSlots = ({ ownerType, ownerId, modes, from, until }) => sql`
  slots where owner_id = ${ownerId} and start >= ${from} and start < ${until}
    and owner_type = ${ownerType} and not booked and not blocked
    ${when(modes, sql`and mode = any(${modes})`)}`;

// Parsing each instant only to print it again is most of what Node would spend on a day's slots.
const asText = column => sql`to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** One slot for each time that has a free seat. */
export const listFreeSlots = (db, filter) =>
  db.all(sql`
    select distinct on (slots.start) id, owner_type, owner_id, mode, booked,
      ${asText(sql`start`)} as start, ${asText(sql`ends_at`)} as ends_at
    from ${freeSlots(filter)}
    order by slots.start, seat`);

export const countFreeTimes = (db, filter) =>
  db.all(sql`
    select (start at time zone interval '+05:30')::date as date, count(distinct start) as free
    from ${freeSlots(filter)}
    group by 1`);
