import { assignments, rowValues, sql } from '../database/sql.js';

/** The User, with the doctor or the partner that a member of staff works as. */
export const findUser = (db, id) =>
  db.one(sql`
    select u.*, d.id as doctor_id,
      (select json_build_object(
          'id', p.id, 'type', p.type, 'name', p.name, 'locality', p.locality, 'cityName', c.name)
        from partners p join cities c on c.id = p.city_id
        where p.id = coalesce(d.partner_id, u.partner_id)) as partner
    from users u left join doctors d on d.user_id = u.id
    where u.id = ${id}`);

export const findUserByPhone = (db, phone) =>
  db.one(sql`select * from users where phone = ${phone}`);

export const insertUser = (db, user) =>
  db.one(sql`insert into users ${rowValues(user)} returning *`);

export const updateUser = (db, id, changes) =>
  db.run(sql`update users set ${assignments(changes)} where id = ${id}`);

const lockedUser = id => sql`from users where id = ${id} for no key update`;

/** Makes one account's changes take turns, for limits that span rows. Take it before other locks. */
export const lockUser = (tx, id) => tx.run(sql`select ${lockedUser(id)}`);

export const lockAndReadUser = (tx, id) => tx.one(sql`select * ${lockedUser(id)}`);
