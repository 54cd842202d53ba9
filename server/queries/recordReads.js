import { sql } from '../database/sql.js';

const MOST_LISTED = 100;

/** Writes nothing if the record has just been deleted. */
export const insertRead = (db, { recordId, readerId, role, partnerId, at }) =>
  db.run(sql`
    insert into record_reads (record_id, reader_id, role, partner_id, at)
    select id, ${readerId}, ${role}, ${partnerId}, ${at} from records
    where id = ${recordId} for key share`);

/** A line for each reader and day in India, so that one busy reader cannot crowd out another. */
export const listReads = (db, recordId) =>
  db.all(sql`
    select a.role, u.name, p.name as partner_name, max(a.at) as at, count(*) as times
    from record_reads a
      left join users u on u.id = a.reader_id
      left join partners p on p.id = a.partner_id
    where a.record_id = ${recordId}
    group by u.id, p.id, a.role, (a.at at time zone interval '+05:30')::date
    order by max(a.at) desc limit ${MOST_LISTED}`);
