import { sql } from '../database/sql.js';

export const listCities = db => db.all(sql`select * from cities order by name`);

export const findCity = (db, id) => db.one(sql`select * from cities where id = ${id}`);
