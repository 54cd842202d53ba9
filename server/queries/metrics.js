import { selectPage } from '../database/paging.js';
import { rowValues, sql, when } from '../database/sql.js';

export const insertMetric = (db, metric) =>
  db.value(sql`insert into metrics ${rowValues(metric)} returning id`);

export const findMetric = (db, ownerId, id) =>
  db.one(sql`select * from metrics where id = ${id} and owner_id = ${ownerId}`);

export const deleteMetric = (db, ownerId, id) =>
  db.run(sql`delete from metrics where id = ${id} and owner_id = ${ownerId}`);

/** The last to arrive comes first, so whatever a phone has not seen is on the first pages. */
export const listMetrics = async (db, ownerId, { memberId, kind, ...paging }) => {
  const matching = sql`
    from metrics where owner_id = ${ownerId}
    ${when(memberId, sql`and member_id = ${memberId}`)} ${when(kind, sql`and kind = ${kind}`)}`;
  const [page, total] = await Promise.all([
    selectPage(db, sql`select * ${matching}`, { by: { id: sql`id` }, descending: true, ...paging }),
    db.value(sql`select count(*) ${matching}`),
  ]);
  return { ...page, total };
};
