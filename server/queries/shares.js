import { selectPage } from '../database/paging.js';
import { assignments, rowValues, sql, when } from '../database/sql.js';
import { mentions } from './mentions.js';
import { isLiveShare } from './recordAccess.js';
import { PATIENT_OF_RECORD } from './records.js';

const MOST_OWN_DOCTORS = 20;

const SHARES = sql`
  select s.*, d.name as doctor_name, ${PATIENT_OF_RECORD} as patient,
    json_build_object(
      'id', r.id, 'memberId', r.member_id, 'title', r.title, 'type', r.type, 'date', r.date,
      'mime', r.mime, 'sizeBytes', r.size_bytes, 'hasPreview', r.has_preview) as record
  from shares s join records r on r.id = s.record_id join doctors d on d.id = s.doctor_id`;

export const findOwnShare = (db, ownerId, id) =>
  db.one(sql`${SHARES} where s.id = ${id} and r.owner_id = ${ownerId}`);

/** All of a patient's shares, or a doctor's live ones. */
export const listShares = (db, caller, { memberId, recordId, q, ...page }, now) => {
  const isTheirs =
    caller.role === 'doctor'
      ? sql`s.doctor_id = ${caller.doctorId} and ${isLiveShare(now)}`
      : sql`r.owner_id = ${caller.id}`;
  return selectPage(
    db,
    sql`${SHARES} where ${isTheirs}
      ${when(memberId, sql`and r.member_id = ${memberId}`)}
      ${when(recordId, sql`and r.id = ${recordId}`)}
      ${mentions(sql`coalesce((select name from members where id = r.member_id), '')`, q)}`,
    { ...page, by: { id: sql`s.id` }, descending: true }
  );
};

export const insertShare = (db, share) =>
  db.value(sql`insert into shares ${rowValues(share)} returning id`);

export const updateShare = (db, id, changes) =>
  db.value(sql`update shares set ${assignments(changes)} where id = ${id} returning id`);

/** Needs the owner's lock. */
export const revokeSharesOf = (tx, ownerId) =>
  tx.run(sql`
    with ended as (
      update shares s set revoked = true from records r
      where r.id = s.record_id and r.owner_id = ${ownerId} and not s.revoked returning r.id)
    update records set revision = default where id in (select id from ended)`);

export const findActiveDoctor = (db, id) =>
  db.one(sql`select id from doctors where id = ${id} and active`);

/** The doctors whom a family has booked or shared with, latest first. */
export const listOwnDoctors = (db, userId) =>
  db.all(sql`
    select d.id, d.name, d.specialty, json_build_object('name', p.name) as partner
    from (
      select doctor_id, created_at as at from appointments where user_id = ${userId}
      union all
      select s.doctor_id, s.granted_at
      from shares s join records r on r.id = s.record_id where r.owner_id = ${userId}
    ) met
      join doctors d on d.id = met.doctor_id and d.active
      left join partners p on p.id = d.partner_id
    group by d.id, p.id order by max(met.at) desc limit ${MOST_OWN_DOCTORS}`);
