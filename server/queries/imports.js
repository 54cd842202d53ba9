import { join } from 'sql-template-tag';

import { identifier, sql } from '../database/sql.js';

const columnsOf = (fields, source) =>
  join(fields.map(field => (source ? sql`${source}.${identifier(field)}` : identifier(field))));

/** Some fields of many rows, sent as one value and typed as the table's own columns. */
const givenRows = (table, fields, rows) => {
  const columns = fields.map(field => [JSON.parse(identifier(field).text), field]);
  const records = rows.map(row =>
    Object.fromEntries(columns.map(([column, field]) => [column, row[field]]))
  );
  return sql`json_populate_recordset(null::${identifier(table)}, ${JSON.stringify(records)})`;
};

/** For each row, at the same index, the stored row that has its key. */
export const lockStoredRows = async (tx, { table, key }, rows) => {
  const found = await tx.all(sql`
    select given.ordinality, stored.*
    from ${givenRows(table, key, rows)} with ordinality given, lateral (
      select * from ${identifier(table)}
      where (${columnsOf(key)}) = (${columnsOf(key, sql`given`)})
      for no key update) stored`);

  const stored = Array(rows.length);
  for (const row of found) stored[row.ordinality - 1] = row;
  return stored;
};

export const upsertRows = (tx, { table, key, fields }, rows) =>
  tx.all(sql`
    insert into ${identifier(table)} (${columnsOf(fields)})
    select ${columnsOf(fields)} from ${givenRows(table, fields, rows)}
    on conflict (${columnsOf(key)})
    do update set (${columnsOf(fields)}) = (${columnsOf(fields, sql`excluded`)})
    returning *`);

export const findByCodes = (db, table, codes) =>
  db.all(sql`select * from ${identifier(table)} where code = any(${codes})`);

export const findDoctorsByPhones = (db, phones) =>
  db.all(sql`
    select d.*, u.phone from doctors d join users u on u.id = d.user_id
    where u.phone = any(${phones})`);

export const listSpecialtyNames = db =>
  db.value(sql`select array(select distinct specialty from doctors)`);

/** Returns to the open queue the tasks of agents who have left, or moved to another city. */
export const releaseStrandedTasks = (tx, agentIds) =>
  tx.run(sql`
    update concierge_tasks t set agent_id = null
    from users u, appointments a join partners p on p.id = a.partner_id
    where t.agent_id = any(${agentIds}) and t.status = 'open'
      and u.id = t.agent_id and a.id = t.appointment_id
      and (not u.active or u.city_id <> p.city_id)`);

/** Marks a point in a transaction. What follows it is then either kept or undone. */
export const markSavepoint = async tx => {
  await tx.run(sql`savepoint mark`);
  const keep = () => tx.run(sql`release savepoint mark`);
  return { keep, undo: () => tx.run(sql`rollback to savepoint mark`).then(keep) };
};

/** So that searches are planned for the new sizes at once, not after autovacuum's next round. */
export const refreshStatistics = db => db.run(sql`analyze`);
