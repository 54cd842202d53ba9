import { before, DAY, HOUR } from '../../rules/time.js';
import { sql } from '../../server/database/sql.js';
import { moveAppointment } from '../../server/operations/appointments/moveAppointment.js';
import { moveOrder } from '../../server/operations/orders/moveOrder.js';
import { loadJobs } from '../../server/runJobs.js';
import { aroundToday, familyMonth } from './history.js';
import { sheetRows } from './sheets.js';
import { playStories } from './stories/playStories.js';
import { TEST_LOGINS } from './testLogins.js';

const MEERA = TEST_LOGINS.patient.phone;
const EVERYONE = sheetRows('people').map(({ phone }) => phone);
const NEIGHBOURS = EVERYONE.filter(phone => phone !== MEERA);
// Just under the day after which unanswered orders lapse.
const FRESH_FOR = DAY - HOUR;

const belongsTo = phones => sql`user_id in (select id from users where phone = any(${phones}))`;

/** The orders and visits of an earlier run, seen through as the staff would have. */
const finishOldWork = async (tx, at) => {
  const by = { role: 'partner' };
  const orders = await tx.all(sql`
    select id from orders
    where ${belongsTo(EVERYONE)} and status in ('accepted', 'out_for_delivery')
      and created_at <= ${before(at, FRESH_FOR)}`);
  const visits = await tx.all(sql`
    select id from appointments
    where ${belongsTo(EVERYONE)} and status in ('booked', 'confirmed')
      and kind <> 'tele' and ends_at < ${at}`);

  for (const status of ['out_for_delivery', 'delivered']) {
    for (const order of orders) await moveOrder(tx, order, { status, by, at });
  }
  for (const status of ['confirmed', 'completed']) {
    for (const visit of visits) await moveAppointment(tx, visit, { status, by, at });
  }
};

/** Refill notices and refunds fall due, while messages about the past are never sent. */
const catchUp = async context => {
  const { database, clock } = context;
  const unheard = { send: async () => {} };
  for (const job of await loadJobs()) await job.run({ ...context, sms: unheard, mail: unheard });

  await database.run(sql`delete from messages`);
  await database.run(
    sql`update notices set read = true where created_at < ${before(clock.now(), DAY)}`
  );
};

/** Plays each part of the history again once its last playing has grown old. */
export const loadHistory = async context => {
  const { database, clock } = context;
  const now = clock.now();
  const { hasToday, hasMonth } = await database.one(sql`
    select
      exists (select from orders
        where ${belongsTo(NEIGHBOURS)} and created_at > ${before(now, FRESH_FOR)}) as has_today,
      exists (select from records r join users u on u.id = r.owner_id
        where u.phone = ${MEERA} and r.created_at > ${before(now, 32 * DAY)}) as has_month`);
  if (hasToday) return;

  await database.transaction(tx => finishOldWork(tx, now));
  await playStories(context, [...(hasMonth ? [] : familyMonth(now)), ...aroundToday(now)]);
  await catchUp(context);
};
