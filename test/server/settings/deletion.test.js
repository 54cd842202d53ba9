import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';

import { after, DAY, HOUR, MINUTE } from '../../../rules/time.js';
import { identifier, sql } from '../../../server/database/sql.js';
import { insertRow, makeConcierge, makePartner, makePatient } from '../../support/make.js';
import { makeHospital, makeVisit } from '../../support/makeAppointments.js';
import { makeCashback } from '../../support/makeCashback.js';
import { makeOrder } from '../../support/makeOrders.js';
import { makeRecord, makeShare } from '../../support/makeRecords.js';
import { holdSlot, makeTeleconsult, makeTeleSlot } from '../../support/makeTeleconsults.js';
import { worldForFile } from '../../support/worldForFile.js';

const world = await worldForFile();
const { clock, database } = world;

/** A word in everything that the account types. */
const MARK = 'zarvanika';

const tables = () =>
  database.value(sql`select array_agg(tablename::text) from pg_tables where schemaname = 'public'`);

/** The tables from which foreign keys lead, however far, to users. */
const personalTables = () =>
  database.value(sql`
    with recursive reached (id) as (
      select 'users'::regclass::oid
      union select conrelid from pg_constraint join reached on confrelid = id)
    select array_agg(id::regclass::text) from reached`);

const tablesWhere = async (names, isMatch) => {
  const contentOf = name =>
    database.value(sql`select string_agg(t::text, ' ') from ${identifier(name)} t`);
  const contents = await Promise.all(names.map(contentOf));
  return names.filter((name, i) => isMatch(contents[i] ?? ''));
};

const storedFiles = async () =>
  (await readdir(world.settings.filesDir, { recursive: true, withFileTypes: true })).filter(entry =>
    entry.isFile()
  );

const useEverything = async ({ patient, doctor, desk, cityId }) => {
  const { memberId } = patient;
  const inDays = days => ({ start: after(clock.now(), days * DAY) });

  await patient.patch('/me', { name: MARK });
  await patient.post(
    '/members',
    { name: MARK, relation: 'child', allergies: MARK, phone: patient.phone },
    { 'idempotency-key': MARK }
  );
  await patient.post('/addresses', { line: `14, ${MARK} Road`, cityId, pinCode: '560011' });
  await patient.post('/metrics', {
    memberId,
    kind: 'bmi',
    inputs: { weightKg: 70, heightCm: 175 },
  });

  const record = await makeRecord(world, patient, { title: MARK });
  await makeShare(patient, record, doctor);
  const { pathname, search } = new URL((await doctor.user.get(`/records/${record.id}/link`)).url);
  await world.anyone.get(pathname + search);

  const pharmacy = await makePartner(world, { type: 'pharmacy', cityId });
  for (const status of ['pending_payment', 'accepted', 'rejected', 'delivered']) {
    await makeOrder(world, patient, pharmacy, {
      status,
      reason: MARK,
      address: `14, ${MARK} Road`,
      prescriptionRecordId: record.id,
    });
  }

  await makeConcierge(world, { cityId });
  await makeCashback(world, patient);
  await makeVisit(world, patient, doctor, inDays(2));
  const refused = await makeVisit(world, patient, doctor, inDays(3));
  await desk.post(`/appointments/${refused.id}/status`, {
    status: 'cancelled',
    reason: `Told ${MARK}`,
  });

  const call = await makeTeleconsult(world, { patient, doctor }, { inMinutes: 30, reason: MARK });
  await holdSlot(patient, await makeTeleSlot(world, doctor, { inMinutes: 90 }), { reason: MARK });
  const seat = await insertRow(world, 'callSeats', {
    appointmentId: call.id,
    role: 'doctor',
    takenAt: clock.now(),
    seenAt: clock.now(),
  });
  await insertRow(world, 'callSignals', { toSeat: seat.id, fromSeat: seat.id, body: MARK });
};

test('an account with a row in every table is erased, and only its money stays', async () => {
  const town = await makeHospital(world, { teleFeePaise: 40000 });
  const patient = await makePatient(world, { cityId: town.cityId, email: `${MARK}@example.com` });
  await patient.post('/me/deletion', {});
  clock.advance(7 * DAY - MINUTE);
  await world.runJobs();

  await useEverything({ ...town, patient });
  assert.deepEqual(
    await tablesWhere(await personalTables(), content => !content),
    [],
    'tables that need a row above'
  );
  assert.notDeepEqual(await storedFiles(), []);

  for (const wait of [MINUTE, HOUR, HOUR]) {
    clock.advance(wait);
    await world.runJobs();
  }

  const traces = [MARK, patient.phone.slice(3), patient.id, patient.memberId];
  assert.deepEqual(
    await tablesWhere(await tables(), content => traces.some(trace => content.includes(trace))),
    []
  );
  assert.deepEqual(await storedFiles(), []);
  await assert.rejects(patient.get('/me'), { status: 401 });
  assert.ok(
    world.mail.sent.some(({ to, template }) => to === patient.email && template === 'deletion_done')
  );

  const money = await database.all(sql`
    select c.total_paise as paid, r.amount_paise as refunded
    from charges c left join refunds r on r.charge_id = c.id and r.status = 'processed'
    where c.payment_id is not null order by c.id`);
  assert.deepEqual(money.map(Object.values), [
    [15500, 15500],
    [15500, 15500],
    [15500, null],
    [40000, 40000],
  ]);
  assert.equal(await database.value(sql`select count(*) from slots where booked`), 0);
  const { items: visits } = await town.desk.get('/appointments');
  assert.ok(visits.every(({ member, status }) => !member && status === 'cancelled'));
  assert.ok(visits.some(({ events }) => events.at(-1).reason === 'account_deleted'));
});

test('a request revokes shares at once, and withdrawing it keeps the account', async () => {
  const { patient, doctor } = await makeHospital(world);
  await makeShare(patient, await makeRecord(world, patient), doctor);

  const { deletionRequestedAt } = await patient.post('/me/deletion', {});
  assert.deepEqual((await doctor.user.get('/shares')).items, []);

  clock.advance(6 * DAY);
  assert.equal((await patient.post('/me/deletion', {})).deletionRequestedAt, deletionRequestedAt);
  await patient.delete('/me/deletion');
  clock.advance(30 * DAY);
  await world.runJobs();
  assert.equal((await patient.get('/records')).items.length, 1);
});
