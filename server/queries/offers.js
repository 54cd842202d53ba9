/** Catalogue items with the `listings` that some partners have available, in the order of their ids. */
import { sql } from '../database/sql.js';

// The inner select hides how many ids there are, so PostgreSQL plans once and not for each page.
const wanted = ids => sql`unnest((select ${ids}::uuid[])) with ordinality as wanted (id, position)`;

const medicineWithListings = partnerIds => sql`
  m.id, m.name, m.strength, m.pack_size, m.salt, m.form, m.sale, m.mrp_paise, (
    select json_agg(json_build_array(s.partner_id, coalesce(s.mrp_paise, m.mrp_paise)))
    from stock s where s.medicine_id = m.id and s.available and s.partner_id = any(${partnerIds})
  ) as listings`;

export const listMedicinesAt = (db, ids, partnerIds) =>
  db.all(sql`
    select ${medicineWithListings(partnerIds)}
    from ${wanted(ids)} join medicines m using (id)
    order by position`);

/** The other medicines of this one's salt, strength and form. */
export const listEquivalentsAt = (db, id, partnerIds) =>
  db.all(sql`
    select ${medicineWithListings(partnerIds)} from medicines m
    where m.id <> ${id} and formula_of(m.salt, m.strength, m.form) =
      (select formula_of(salt, strength, form) from medicines where id = ${id})
    and exists (select from stock where medicine_id = m.id and partner_id = any(${partnerIds}))`);

export const listLabTestsAt = (db, ids, partnerIds) =>
  db.all(sql`
    select t.id, t.name, t.kind, t.preparation, (
      select json_agg(json_build_array(
        l.partner_id, l.mrp_paise, case when l.offer and t.offer then l.discount_pct else 0 end
      ))
      from lab_prices l where l.test_id = t.id and l.available and l.partner_id = any(${partnerIds})
    ) as listings
    from ${wanted(ids)} join lab_tests t using (id)
    order by position`);
