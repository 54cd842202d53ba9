import { selectPage } from '../database/paging.js';
import { rowValues, sql } from '../database/sql.js';

export const insertNotice = (db, notice) => db.run(sql`insert into notices ${rowValues(notice)}`);

export const listNotices = async (db, userId, paging) => ({
  ...(await selectPage(db, sql`select * from notices where user_id = ${userId}`, {
    by: { createdAt: sql`created_at`, id: sql`id` },
    descending: true,
    ...paging,
  })),
  unreadCount: await db.value(
    sql`select count(*) from notices where user_id = ${userId} and not read`
  ),
});

/** Only as far as the newest one that the user saw, so that one arriving meanwhile stays unread. */
export const markNoticesRead = (db, userId, upToId) =>
  db.run(
    sql`
    update notices set read = true
    where user_id = ${userId} and not read
      and (created_at, id) <= (select created_at, id from notices where id = ${upToId})`
  );
