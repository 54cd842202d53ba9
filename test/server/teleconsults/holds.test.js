import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  after,
  DAY,
  indiaDate,
  indiaInstant,
  MINUTE,
  SECOND,
  weekdayOf,
} from '../../../rules/time.js';
import { sql } from '../../../server/database/sql.js';
import { replaceHours } from '../../../server/operations/schedules/replaceHours.js';
import { recordJoin } from '../../../server/queries/calls.js';
import { insertRow, makePatient } from '../../support/make.js';
import {
  holdSlot,
  makeTeleconsult,
  makeTelePair,
  makeTeleSlot,
} from '../../support/makeTeleconsults.js';
import { pay } from '../../support/pay.js';
import { worldForFile } from '../../support/worldForFile.js';

const world = await worldForFile();
const { clock, processor } = world;

const setUp = async slotFields => {
  const { patient, doctor } = await makeTelePair(world);
  const slot = await makeTeleSlot(world, doctor, { inMinutes: 300, ...slotFields });
  return { patient, doctor, slot };
};

const passTime = async ms => {
  clock.advance(ms);
  await world.runJobs();
  await world.runJobs();
};

const isOffered = async (patient, { ownerId, start }) => {
  const { items } = await patient.get(
    `/slots?ownerType=doctor&ownerId=${ownerId}&date=${indiaDate(start)}`
  );
  return items.some(item => item.start === start.toISOString());
};

const refundsOn = ({ refunds }) => refunds.map(({ amountPaise, status }) => [amountPaise, status]);
const sentBack = ({ paymentId }) =>
  [...processor.refunds.values()]
    .filter(each => each.payment_id === paymentId)
    .map(each => each.amount);

const holdNow = (patient, doctor) =>
  patient.post(`/doctors/${doctor.id}/holds`, { memberId: patient.memberId, consent: true });

test('a hold becomes an appointment only once it is paid, at the fee that was agreed', async () => {
  const { patient, doctor, slot } = await setUp();
  const hold = await holdSlot(patient, slot, { mode: 'audio', reason: ' Knee pain ' });
  assert.equal(hold.appointmentId, null);
  assert.deepEqual((await patient.get('/appointments')).items, []);
  assert.equal(await isOffered(patient, slot), false);
  await assert.rejects(patient.post(`/appointments/${hold.id}/call`), { status: 404 });

  await world.database.run(sql`update doctors set tele_fee_paise = 90000 where id = ${doctor.id}`);
  await pay(world, hold.payUrl);
  const { appointmentId } = await patient.get(`/holds/${hold.id}`);
  const { kind, mode, status, reason, pricePaise, cashbackPaise, tasks } = await patient.get(
    `/appointments/${appointmentId}`
  );
  assert.deepEqual(
    [kind, mode, status, reason, pricePaise, cashbackPaise, tasks],
    ['tele', 'audio', 'booked', 'Knee pain', 40000, 0, []]
  );
});

test('a hold needs consent, a slot that serves its mode, and the fee that was shown', async () => {
  const { patient, doctor, slot } = await setUp({ mode: 'audio' });
  const visit = await makeTeleSlot(world, doctor, { mode: 'in_person' });
  await assert.rejects(holdSlot(patient, slot, { consent: false }), { status: 400 });
  await assert.rejects(holdSlot(patient, slot, { mode: 'video' }), { code: 'audio_only_slot' });
  await assert.rejects(holdSlot(patient, slot, { pricePaise: 30000 }), { code: 'terms_changed' });
  await assert.rejects(holdSlot(patient, visit), { code: 'not_a_tele_slot' });
  assert.equal(await isOffered(patient, slot), true);
});

test('of twenty who race for a slot, one gets a payment link and the rest are never charged', async () => {
  const { slot } = await setUp();
  const patients = await Promise.all(Array.from({ length: 20 }, () => makePatient(world)));
  const results = await Promise.allSettled(patients.map(patient => holdSlot(patient, slot)));

  assert.equal(results.filter(({ value }) => value?.payUrl).length, 1);
  assert.equal(results.filter(({ reason }) => reason?.code === 'slot_taken').length, 19);
  const ids = patients.map(({ id }) => id);
  assert.equal(
    await world.database.value(sql`select count(*) from charges where user_id = any(${ids})`),
    1
  );
});

test('holding again gives the same hold, or replaces it, and a refusal keeps it', async () => {
  const { patient, doctor, slot } = await setUp();
  const [other, taken] = [
    await makeTeleSlot(world, doctor),
    await makeTeleSlot(world, doctor, { inMinutes: 60, booked: true }),
  ];
  const [first, again] = await Promise.all([holdSlot(patient, slot), holdSlot(patient, slot)]);
  assert.deepEqual(again, first);

  await assert.rejects(holdSlot(patient, taken), { code: 'slot_taken' });
  assert.deepEqual((await patient.get('/holds')).items, [first]);

  const second = await holdSlot(patient, other);
  assert.equal(await isOffered(patient, slot), true);
  assert.equal((await patient.delete(`/holds/${second.id}`)).status, 'released');
  assert.equal(await isOffered(patient, other), true);
});

test('a hold that was paid with no word from the processor is booked, not replaced', async () => {
  const { patient, doctor, slot } = await setUp();
  const hold = await holdSlot(patient, slot);
  processor.capture(hold.payUrl);
  await holdSlot(patient, await makeTeleSlot(world, doctor));
  assert.equal((await patient.get(`/holds/${hold.id}`)).status, 'booked');
});

test('when the processor fails, the user can retry, and otherwise the slot comes free', async t => {
  t.after(processor.recover);
  const [stays, retries] = [await setUp(), await setUp()];
  processor.fail({ on: /POST \/payment_links/, status: 500, times: Infinity });
  await assert.rejects(holdSlot(stays.patient, stays.slot), { status: 503 });
  await passTime(10 * MINUTE);
  assert.equal(await isOffered(stays.patient, stays.slot), true);

  await assert.rejects(holdSlot(retries.patient, retries.slot), { status: 503 });
  processor.recover();
  assert.match((await holdSlot(retries.patient, retries.slot)).payUrl, /^http/);
});

test('money that arrives after the slot went to someone else goes back once, saying why', async () => {
  const { patient: late, slot } = await setUp();
  const lapsed = await holdSlot(late, slot);
  await passTime(10 * MINUTE);

  const winner = await makePatient(world);
  await pay(world, (await holdSlot(winner, slot)).payUrl);
  await pay(world, lapsed.payUrl);
  await passTime(MINUTE);

  const hold = await late.get(`/holds/${lapsed.id}`);
  assert.deepEqual(
    [hold.appointmentId, refundsOn(hold), sentBack(hold)],
    [null, [[40000, 'processed']], [40000]]
  );
  assert.ok((await late.get('/notices')).items.some(({ kind }) => kind === 'payment_late'));
  assert.equal((await winner.get('/appointments')).items[0].slotId, slot.id);
  assert.equal(await isOffered(late, slot), false);
});

test('a payment for a doctor who was deactivated meanwhile is refunded', async () => {
  const { patient, doctor, slot } = await setUp();
  const { id, payUrl } = await holdSlot(patient, slot);
  await world.database.run(sql`update doctors set active = false where id = ${doctor.id}`);
  await pay(world, payUrl);
  await passTime(SECOND);
  const hold = await patient.get(`/holds/${id}`);
  assert.deepEqual([hold.status, sentBack(hold)], ['released', [40000]]);
});

test('the wallet can pay it all, and gets back its share of a hold that lapses', async () => {
  const { patient, doctor, slot } = await setUp();
  const at = { spendableAt: clock.now(), createdAt: clock.now() };
  await insertRow(world, 'walletTxns', {
    userId: patient.id,
    amountPaise: 60000,
    reason: 'opd_cashback',
    ...at,
  });

  const paid = await holdSlot(patient, slot, { useWallet: true });
  assert.deepEqual([paid.status, paid.payUrl], ['booked', null]);
  const part = await holdSlot(patient, await makeTeleSlot(world, doctor), { useWallet: true });
  assert.equal(part.walletPaise, 20000);
  await passTime(10 * MINUTE);
  assert.equal((await patient.get('/wallet')).balancePaise, 20000);
});

test('"Available now" offers one slot starting at once, for thirty minutes', async () => {
  const { patient, doctor, slot } = await setUp({ inMinutes: 12 });
  await assert.rejects(holdNow(patient, doctor), { code: 'doctor_not_available' });
  await doctor.user.put('/me/availability', { available: true });

  const hold = await holdNow(patient, doctor);
  assert.deepEqual([hold.instant, hold.start], [true, clock.now().toISOString()]);
  assert.equal(await isOffered(patient, slot), false);
  assert.equal((await doctor.user.get('/me/availability')).availableNow, false);
  await assert.rejects(holdNow(await makePatient(world), doctor), { code: 'doctor_not_available' });

  await passTime(10 * MINUTE);
  assert.equal((await doctor.user.get('/me/availability')).availableNow, true);
  await passTime(20 * MINUTE);
  await assert.rejects(holdNow(patient, doctor), { code: 'doctor_not_available' });
});

test('the slots that made way for an instant call come back if it is given up', async () => {
  const { patient, doctor } = await makeTelePair(world);
  const today = indiaDate(clock.now());
  clock.set(indiaInstant(today, 18 * 60 - 5));
  const owner = { ownerType: 'doctor', ownerId: doctor.id };
  const evening = {
    weekday: weekdayOf(today),
    fromMinute: 18 * 60,
    toMinute: 19 * 60,
    minutes: 20,
    mode: 'video',
  };
  await world.database.transaction(tx => replaceHours(tx, owner, [evening], clock.now()));
  await doctor.user.put('/me/availability', { available: true });
  const first = { ...owner, start: indiaInstant(today, 18 * 60) };
  const isListed = async () => (await patient.get(`/doctors/${doctor.id}`)).availableNow;

  const { id } = await holdNow(patient, doctor);
  assert.deepEqual([await isOffered(patient, first), await isListed()], [false, false]);
  await patient.delete(`/holds/${id}`);
  assert.deepEqual([await isOffered(patient, first), await isListed()], [true, true]);
});

test('"Consult now" can be cancelled for a refund once the doctor is ten minutes late', async () => {
  const { patient, doctor } = await setUp();
  await doctor.user.put('/me/availability', { available: true });
  const hold = await holdNow(patient, doctor);
  clock.advance(2 * MINUTE);
  await pay(world, hold.payUrl);
  const { appointmentId } = await patient.get(`/holds/${hold.id}`);
  const cancel = () =>
    patient.post(`/appointments/${appointmentId}/status`, { status: 'cancelled' });

  clock.advance(10 * MINUTE - SECOND);
  await assert.rejects(cancel(), { status: 409 });
  clock.advance(SECOND);
  assert.deepEqual(refundsOn(await cancel()), [[40000, 'requested']]);
});

test('an instant call texts its doctor, who is free again as soon as it is completed', async () => {
  const { patient, doctor } = await makeTelePair(world);
  await doctor.user.put('/me/availability', { available: true });
  const hold = await holdNow(patient, doctor);
  await pay(world, hold.payUrl);
  await passTime(4 * MINUTE);
  const { appointmentId } = await patient.get(`/holds/${hold.id}`);
  const texts = world.sms.sent.filter(({ details }) => details.appointmentId === appointmentId);
  assert.deepEqual(
    texts.map(({ to }) => to),
    [doctor.user.phone]
  );

  await recordJoin(world.database, { appointmentId, role: 'doctor' }, clock.now());
  const move = status => doctor.user.post(`/appointments/${appointmentId}/status`, { status });
  await move('confirmed');
  await assert.rejects(holdNow(patient, doctor), { code: 'doctor_not_available' });

  await move('completed');
  assert.equal((await doctor.user.get('/me/availability')).availableNow, true);
  assert.equal((await holdNow(patient, doctor)).status, 'held');
});

test('a doctor who never joins leads to one refund, with nobody asking for it', async () => {
  const pair = await makeTelePair(world);
  const { id, start } = await makeTeleconsult(world, pair);
  const read = () => pair.patient.get(`/appointments/${id}`);

  clock.set(after(start, 60 * MINUTE));
  await world.runJobs();
  assert.equal((await read()).status, 'booked');

  clock.advance(SECOND);
  await Promise.all([world.runJobs(), world.runJobs()]);
  await passTime(DAY);
  const appointment = await read();
  assert.deepEqual(
    appointment.events.map(({ status, reason }) => [status, reason]),
    [
      ['booked', null],
      ['cancelled', 'doctor_absent'],
    ]
  );
  assert.deepEqual(
    [refundsOn(appointment), sentBack(appointment)],
    [[[40000, 'processed']], [40000]]
  );
});
