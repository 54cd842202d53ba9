import { sql } from '../database/sql.js';

/** Whether the partner `p` may fill orders in this city today. */
export const isOpenPharmacy = (cityId, today) => sql`
  p.type = 'pharmacy' and p.city_id = ${cityId} and p.active
  and (p.licence_expiry is null or p.licence_expiry >= ${today})`;

export const findOpenPharmacy = (db, id, { cityId, today }) =>
  db.one(sql`select * from partners p where p.id = ${id} and ${isOpenPharmacy(cityId, today)}`);
