import { assignments, rowValues, sql } from '../database/sql.js';

const addressesOf = ownerId => sql`
  select a.*, c.name as city_name from addresses a join cities c on c.id = a.city_id
  where a.owner_id = ${ownerId}`;

export const listAddresses = (db, ownerId) => db.all(sql`${addressesOf(ownerId)} order by a.id`);

export const findAddress = (db, ownerId, id) =>
  db.one(sql`${addressesOf(ownerId)} and a.id = ${id}`);

export const insertAddress = (db, address) =>
  db.value(sql`insert into addresses ${rowValues(address)} returning id`);

export const updateAddress = (db, ownerId, id, changes) =>
  db.run(
    sql`update addresses set ${assignments(changes)} where id = ${id} and owner_id = ${ownerId}`
  );

export const deleteAddress = (db, ownerId, id) =>
  db.run(sql`delete from addresses where id = ${id} and owner_id = ${ownerId}`);
