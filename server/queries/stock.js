import { assignments, rowValues, sql } from '../database/sql.js';

/** These medicines, in the order given, each with what one pharmacy has said of it. */
export const listStock = (db, partnerId, medicineIds) =>
  db.all(sql`
    select m.id as medicine_id, m.name, m.strength, m.pack_size, m.salt, m.form, m.sale,
      coalesce(s.mrp_paise, m.mrp_paise) as mrp_paise, m.mrp_paise as catalogue_mrp_paise,
      s.partner_id is not null as listed, coalesce(s.available, false) as available
    from unnest(${medicineIds}::uuid[]) with ordinality as wanted (id, position)
    join medicines m using (id)
    left join stock s on s.medicine_id = m.id and s.partner_id = ${partnerId}
    order by position`);

export const saveStock = (db, key, changes) =>
  db.run(sql`
    insert into stock ${rowValues({ ...key, ...changes })}
    on conflict (medicine_id, partner_id) do update set ${assignments(changes)}`);

export const isPharmacy = (db, partnerId) =>
  db.value(sql`select type = 'pharmacy' from partners where id = ${partnerId}`);
