import { sql } from '../database/sql.js';

export const pingDatabase = db => db.one(sql`select true as ok`);
