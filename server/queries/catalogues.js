import { REGULAR_DISCOUNT_PCT } from '../../rules/pricing.js';
import { identifier, sql, when } from '../database/sql.js';
import { listLabTests, listMedicines } from './catalogueItems.js';

/**
 * What can be searched: the items, what describes them beside a name, and who sells them from where.
 * The table's `revise_subject` trigger must name every column of `details`.
 */
export const MEDICINES = {
  table: 'medicines',
  details: sql`concat_ws(' ', salt, strength, form)`,
  listItems: listMedicines,
  sellerType: 'pharmacy',
  shelf: sql`select json_build_array(medicine_id, mrp_paise, ${REGULAR_DISCOUNT_PCT}::int) from stock`,
};

export const LAB_TESTS = {
  table: 'lab_tests',
  details: sql`kind`,
  listItems: listLabTests,
  sellerType: 'lab',
  shelf: sql`
    select json_build_array(test_id, mrp_paise, case when offer then discount_pct else 0 end)
    from lab_prices`,
};

/** How often each catalogue has changed, and under `sellers`, any partner or shelf. */
export const readRevisions = async db => {
  const rows = await db.all(sql`
    select s as subject, (select coalesce(sum(changes), 0) from revisions where subject = s) as sum
    from (values ('medicines'), ('lab_tests'), ('sellers')) as subjects (s)`);
  return Object.fromEntries(rows.map(({ subject, sum }) => [subject, sum]));
};

/** Starts a transaction's reading of a whole catalogue by name, and gives how many rows there are. */
export const openCatalogue = async (tx, { table, details }) => {
  await tx.run(sql`set transaction isolation level repeatable read`);
  await tx.run(sql`
    declare catalogue no scroll cursor for
    select id, name, ${details} as details
    from ${identifier(table)} order by lower(name) collate "C", id`);
  return tx.value(sql`select count(*) from ${identifier(table)}`);
};

/** The next few rows, so that a catalogue is never all in memory. */
export const readCatalogue = tx => tx.all(sql`fetch 500 from catalogue`);

/** The lines of all that a partner lists or, given `available`, of what is in or out of stock. */
export const listShelf = (db, { shelf }, partnerId, available) =>
  db.value(sql`
    select to_json(array(
      ${shelf} where partner_id = ${partnerId}
      ${when(available !== undefined, sql`and available = ${available}`)}
    ))`);
