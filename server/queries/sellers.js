import { sql } from '../database/sql.js';

/** A licence holds through its expiry date. */
export const isLicensedOn = date => sql`(licence_expiry is null or licence_expiry >= ${date})`;

/** Whether the partner `p` may sell in this city today: active, licensed and, if a lab, accredited. */
const sellsIn = ({ cityId, today }) => sql`
  p.city_id = ${cityId} and p.active and (p.type <> 'lab' or p.accredited)
  and ${isLicensedOn(today)}`;

export const findOpenPharmacy = (db, id, place) =>
  db.one(sql`
    select * from partners p where p.id = ${id} and p.type = 'pharmacy' and ${sellsIn(place)}`);

/** A city's pharmacies or labs, each with the `revision` of its shelf. */
export const listSellers = (db, type, place) =>
  db.all(sql`
    select p.id, p.name, p.locality, p.lat, p.lon, p.offer,
      (select coalesce(sum(changes), 0) from revisions where subject = p.id::text) as revision
    from partners p where p.type = ${type} and ${sellsIn(place)}`);
