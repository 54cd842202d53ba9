import { batched } from '../database/batched.js';
import { sql } from '../database/sql.js';

/** Gives `(db, { ids }) => rows`, in the order of the ids. */
const byIds = (table, columns) =>
  batched(
    { ids: 'uuid[]' },
    ({ ids }) => sql`
      select ${columns} from unnest(${ids}) with ordinality as wanted (id, position)
      join ${table} using (id) order by position`
  );

export const listMedicines = byIds(
  sql`medicines`,
  sql`id, name, strength, pack_size, salt, form, sale, mrp_paise`
);

export const listLabTests = byIds(sql`lab_tests`, sql`id, name, kind, preparation, offer`);

/** The ids of the other medicines of this one's salt, strength and form. */
export const listEquivalentIds = (db, id) =>
  db.value(sql`
    select to_json(array(
      select id from medicines where id <> ${id} and formula_of(salt, strength, form) =
        (select formula_of(salt, strength, form) from medicines where id = ${id})
    ))`);
