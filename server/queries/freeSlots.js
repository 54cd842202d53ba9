import { batched } from '../database/batched.js';
import { sql } from '../database/sql.js';

const IS_FREE = sql`not booked and not blocked`;

const matching = ({ ownerType, ownerId, modes, from, until }) => sql`
  owner_id = ${ownerId} and start >= ${from} and start < ${until} and owner_type = ${ownerType}
  and mode = any(${modes})`;

// As text, which spares Node parsing each instant only to print it again.
const asText = column => sql`to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as ${column}`;
const TIMES = sql`${asText(sql`start`)}, ${asText(sql`ends_at`)}`;

/** One slot for each time that has a free seat. */
export const listFreeSlots = batched(
  {
    ownerType: 'text',
    ownerId: 'uuid',
    modes: 'text[]',
    from: 'timestamptz',
    until: 'timestamptz',
  },
  filter => sql`
    select distinct on (slots.start) id, owner_type, owner_id, mode, booked, ${TIMES}
    from slots where ${matching(filter)} and ${IS_FREE}
    order by slots.start, seat`
);

export const countTimesByDay = (db, filter) =>
  db.all(sql`
    select (start at time zone interval '+05:30')::date as date, count(distinct start) as total,
      count(distinct start) filter (where ${IS_FREE}) as free
    from slots where ${matching(filter)} and not blocked
    group by 1`);
