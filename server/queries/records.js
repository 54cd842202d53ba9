import { selectPage } from '../database/paging.js';
import { assignments, rowValues, sql, when } from '../database/sql.js';
import { mentions } from './mentions.js';
import { isLiveShare, isOpenTo } from './recordAccess.js';

const CHANGES_A_REPLY = 1000;

/** Whose record `r` is. */
export const PATIENT_OF_RECORD = sql`(
  select json_build_object('id', m.id, 'name', m.name, 'dob', m.dob, 'sex', m.sex)
  from members m where m.id = r.member_id)`;

const liveShares = now => sql`(
  select coalesce(json_agg(json_build_object(
    'id', s.id, 'doctorId', d.id, 'doctorName', d.name, 'expiresAt', s.expires_at) order by s.id), '[]')
  from shares s join doctors d on d.id = s.doctor_id
  where s.record_id = r.id and ${isLiveShare(now)})`;

/** The records that a reader may open. Only the owner learns whom one is shared with. */
export const recordsOpenTo = (reader, now) => sql`
  select r.*,
    case when r.appointment_id is not null then coalesce(
      (select name from partners where id = r.sender_partner_id),
      (select name from users where id = r.sender_id)) end as sender_name,
    ${reader.role === 'patient' ? sql`${liveShares(now)} as shares` : sql`${PATIENT_OF_RECORD} as patient`}
  from records r where ${isOpenTo(reader, now)}`;

export const findRecordFor = (db, reader, id, now) =>
  db.one(sql`${recordsOpenTo(reader, now)} and r.id = ${id}`);

export const listRecords = (db, owner, { memberId, type, q, ...page }, now) =>
  selectPage(
    db,
    sql`${recordsOpenTo(owner, now)}
      ${when(memberId, sql`and r.member_id = ${memberId}`)}
      ${when(type, sql`and r.type = ${type}`)}
      ${mentions(sql`r.title`, q)}`,
    { ...page, by: { date: sql`r.date`, id: sql`r.id` }, descending: true }
  );

export const measureRecords = (db, ownerId) =>
  db.one(sql`
    select count(*) as total, coalesce(sum(size_bytes), 0) as size_bytes
    from records where owner_id = ${ownerId}`);

/** What was added or changed after a revision, oldest change first. */
export const listChanges = async (db, owner, since, now) => {
  const items = await db.all(sql`
    ${recordsOpenTo(owner, now)} and r.revision > ${since}
    order by r.revision limit ${CHANGES_A_REPLY}`);
  const { total } = await measureRecords(db, owner.id);
  const revision = items.at(-1)?.revision ?? since;
  return { items, total, revision, hasMore: items.length === CHANGES_A_REPLY };
};

export const insertRecord = (db, record) =>
  db.value(sql`insert into records ${rowValues(record)} returning id`);

export const updateRecord = (db, id, changes) =>
  db.run(sql`update records set ${assignments(changes)}, revision = default where id = ${id}`);

export const reviseRecord = (db, id) =>
  db.run(sql`update records set revision = default where id = ${id}`);

export const deleteRecord = (db, id) => db.run(sql`delete from records where id = ${id}`);
