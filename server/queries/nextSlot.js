import { sql, when } from '../database/sql.js';
import { onDate } from './onDate.js';

/** A subquery for the first free slot of the owner in a column, as JSON; on one day, if given. */
export const nextSlotOf = (ownerColumn, { modes, date }, now) => sql`(
  select json_build_object('id', s.id, 'start', s.start, 'mode', s.mode) from slots s
  where s.owner_id = ${ownerColumn} and s.start > ${now} and not s.booked and not s.blocked
    and ${date ? onDate(sql`s.start`, date) : sql`true`}
    ${when(modes, sql`and s.mode = any(${modes})`)}
  order by s.start limit 1)`;
