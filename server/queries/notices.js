import { rowValues, sql } from '../database/sql.js';

export const insertNotice = (db, notice) => db.run(sql`insert into notices ${rowValues(notice)}`);
