import assert from 'node:assert/strict';
import { once } from 'node:events';
import { rename } from 'node:fs/promises';
import { after, test } from 'node:test';

import { withMaintenanceClient } from '../../../dev/server/databases.js';
import { sumOf } from '../../../rules/pricing.js';
import { openDatabase } from '../../../server/database/openDatabase.js';
import { identifier, sql } from '../../../server/database/sql.js';
import { systemClock } from '../../../server/services/systemClock.js';
import { deploy } from '../../support/deployment/deploy.js';
import { download, httpClient } from '../../support/deployment/httpClient.js';
import { eventually } from '../../support/eventually.js';
import {
  makeCity,
  makeDoctor,
  makePartner,
  makePatient,
  makeSlot,
  makeStaff,
  newPhone,
} from '../../support/make.js';
import { makeMedicine } from '../../support/makeCatalogue.js';
import { createTraffic } from './traffic.js';

const SLOTS_A_ROUND = 6;
const ORDER_PAISE = 8000;

const { databaseName, env, gateway, processor, start, signIn } = await deploy();
// Both find the database empty, and migrate it at the same moment.
const servers = await Promise.all([start(), start()]);
const { acknowledged, answers, seen, persistent, runErrands } = createTraffic(
  servers.map(({ origin }) => origin),
  processor
);

const database = openDatabase(env.DATABASE_URL, { poolSize: 2 });
after(database.close);
const world = { database, clock: systemClock };
const { id: cityId } = await makeCity(world);
const hospital = await makePartner(world, { type: 'hospital', cityId });
const pharmacy = await makePartner(world, { type: 'pharmacy', cityId });
const pharmacist = await makeStaff(world, pharmacy);
const { id: medicineId } = await makeMedicine(world, { stockedBy: [pharmacy] });
const cart = {
  partnerId: pharmacy.id,
  items: [{ medicineId, qty: 1, monthly: false }],
  address: '14, 9th Cross, Jayanagar',
  totalPaise: ORDER_PAISE,
};

/** Two families want each slot, and the pharmacy rejects the order of one of them. */
const makeFamilies = async () => {
  const families = [];
  while (families.length < 2 * SLOTS_A_ROUND) {
    const { id: slotId } = await makeSlot(
      world,
      await makeDoctor(world, { partnerId: hospital.id })
    );
    for (const answer of ['accepted', 'rejected']) {
      families.push({
        patient: await makePatient(world, { cityId }),
        slotId,
        pharmacist,
        cart,
        answer,
      });
    }
  }
  return families;
};

/** Starts a fault while half of the families are under way, and ends it once clients have `felt` it. */
const rideOut = async ({ begin, end, felt = 'unavailable' }) => {
  const families = await makeFamilies();
  const feltBefore = seen[felt];
  const latecomers = families.splice(SLOTS_A_ROUND);
  const fault = async () => {
    await once(answers, 'answer');
    await begin();
    const ending = eventually(() => seen[felt] >= feltBefore + SLOTS_A_ROUND).finally(end);
    await Promise.all([...latecomers.map(runErrands), ending]);
  };
  await Promise.all([...families.map(runErrands), fault()]);
  // A day passes, so that each visit's first reminder falls due during the faults that follow.
  await database.run(sql`
    update reminders set send_at = now() where not sent and send_at < now() + interval '25 hours'`);
};

const allowConnections = isAllowed =>
  withMaintenanceClient(async client => {
    await client.query(`alter database ${databaseName} allow_connections ${isAllowed}`);
    if (isAllowed) return;
    await client.query(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = user',
      [databaseName]
    );
  });

const sortedIds = rows => rows.map(({ id }) => id).sort();

test('clients carry on through one server when the other is killed', () =>
  rideOut({ begin: servers[0].kill, end: () => start(servers[0].port), felt: 'dropped' }));

test('the servers answer 503 while the database is cut off, and recover by themselves', () =>
  rideOut({ begin: () => allowConnections(false), end: () => allowConnections(true) }));

test('checkout answers 503 while the processor fails and loses replies, and then goes through', () =>
  rideOut({
    begin: () => {
      processor.fail({ on: /POST/, loseReply: true });
      processor.fail({ on: /GET/ });
    },
    end: () => {
      processor.recover();
      processor.fail({ on: /POST .*refund/, loseReply: true, times: 2 });
    },
  }));

test('uploads answer 503 while the file store is gone, and then go through', () =>
  rideOut({
    begin: () => rename(env.FILES_DIR, `${env.FILES_DIR}-away`),
    end: () => rename(`${env.FILES_DIR}-away`, env.FILES_DIR),
  }));

test('only sign-in answers 503 while the SMS gateway is down', async () => {
  gateway.isDown = true;
  await assert.rejects(httpClient(servers[1].origin).post('/auth/otp', { phone: newPhone() }), {
    status: 503,
  });
  await Promise.all((await makeFamilies()).map(runErrands));
  await eventually(() => gateway.refusals > 1);

  gateway.isDown = false;
  assert.equal((await (await signIn(servers[1], newPhone())).get('/me')).role, 'patient');
});

test('after the faults, every acknowledged write is there once, and no slot was sold twice', async t => {
  for (const [table, rows] of Object.entries(acknowledged)) {
    assert.deepEqual(
      sortedIds(await database.all(sql`select id from ${identifier(table)}`)),
      sortedIds(rows)
    );
    t.diagnostic(`${rows.length} ${table} acknowledged and stored`);
  }
  for (const { id, patient, bytes } of acknowledged.records) {
    assert.deepEqual(await download(persistent(patient), id), bytes);
  }
  for (const { id, status } of acknowledged.orders) {
    assert.equal(await database.value(sql`select status from orders where id = ${id}`), status);
  }

  const slots = await database.all(sql`select id from slots`);
  assert.deepEqual(acknowledged.appointments.map(({ slotId }) => slotId).sort(), sortedIds(slots));
  t.diagnostic(`${slots.length} contested slots, each sold once`);
  t.diagnostic(`clients saw ${seen.unavailable} 503s and ${seen.dropped} dropped connections`);
});

test('after the faults, the processor’s books and ours agree to the paisa', async t => {
  await eventually(() => database.value(sql`select bool_and(status = 'processed') from refunds`));
  const rejected = acknowledged.orders.filter(({ status }) => status === 'rejected');
  const owed = {
    taken: acknowledged.orders.length * ORDER_PAISE,
    refunded: rejected.length * ORDER_PAISE,
  };

  const theirs = {
    taken: sumOf(processor.links, link => link.amount_paid),
    refunded: sumOf(processor.refunds, refund => refund.amount),
  };
  const ours = await database.one(sql`
    select (select sum(total_paise) from charges where payment_id is not null) as taken,
      (select sum(amount_paise) from refunds) as refunded`);
  assert.deepEqual({ theirs, ours }, { theirs: owed, ours: owed });
  assert.equal(processor.links.length, acknowledged.orders.length);
  t.diagnostic(`₹${owed.taken / 100} taken and ₹${owed.refunded / 100} refunded`);
});

test('after the faults, each reminder that fell due goes out', async t => {
  const due = await database.all(sql`
    select u.phone from reminders r
    join appointments a on a.id = r.appointment_id join users u on u.id = a.user_id
    where r.send_at <= now()`);
  const reminders = () => gateway.sent.filter(({ text }) => text.startsWith('Reminder'));

  assert.equal(due.length, 4 * SLOTS_A_ROUND);
  await eventually(() => due.every(({ phone }) => reminders().some(({ to }) => to === phone)));
  // The kill and the cut can each repeat the one message that a server had under way.
  assert.ok(reminders().length <= due.length + 1 + servers.length);
  t.diagnostic(`${due.length} reminders due, ${reminders().length} sent`);
});
