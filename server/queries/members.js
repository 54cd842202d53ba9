import { assignments, rowValues, sql } from '../database/sql.js';

export const listMembers = (db, ownerId) =>
  db.all(sql`select * from members where owner_id = ${ownerId} order by relation <> 'self', id`);

export const findMember = (db, ownerId, id) =>
  db.one(sql`select * from members where id = ${id} and owner_id = ${ownerId}`);

export const insertMember = (db, member) =>
  db.value(sql`insert into members ${rowValues(member)} returning id`);

export const updateMember = (db, id, changes) =>
  db.one(sql`update members set ${assignments(changes)} where id = ${id} returning *`);

export const renameSelf = (db, ownerId, name) =>
  db.run(sql`update members set name = ${name} where owner_id = ${ownerId} and relation = 'self'`);
