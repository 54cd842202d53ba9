import { rowValues, sql } from '../database/sql.js';

export const insertMessage = (db, message) =>
  db.run(sql`insert into messages ${rowValues(message)}`);
