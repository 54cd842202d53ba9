import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { after, before, DAY, HOUR, MINUTE } from '../../../rules/time.js';
import { openDatabase } from '../../../server/database/openDatabase.js';
import { sql } from '../../../server/database/sql.js';
import { sendReminders } from '../../../server/operations/appointments/sendReminders.js';
import { TEST_START } from '../../standIns/clock.js';
import { makeConcierge, makeDoctor, makePatient, makeSlot } from '../../support/make.js';
import { bookSlot, makeHospital, makeVisit } from '../../support/makeAppointments.js';
import { makeTeleconsult } from '../../support/makeTeleconsults.js';
import { worldForFile } from '../../support/worldForFile.js';

const world = await worldForFile();
const move = (caller, { id }, status, reason) =>
  caller.post(`/appointments/${id}/status`, { status, reason });
const reschedule = (patient, { id }, slot) =>
  patient.post(`/appointments/${id}/reschedule`, { slotId: slot.id });
const listed = async (caller, url, field) => (await caller.get(url)).items.map(item => item[field]);
const hoursBefore = ({ start }, ...hours) =>
  hours.map(each => before(start, each * HOUR).toISOString());

beforeEach(() => world.clock.set(TEST_START));

test('a ₹150 fee earns ₹150, even if the fee and the offer change after booking', async () => {
  const { hospital, desk, doctor, patient } = await makeHospital(world, { feePaise: 15000 });
  const visit = await makeVisit(world, patient, doctor, { status: 'confirmed' });
  await world.database.run(sql`update doctors set fee_paise = 90000 where id = ${doctor.id}`);
  await world.database.run(sql`update partners set offer = false where id = ${hospital.id}`);

  assert.equal((await move(desk, visit, 'completed')).pricePaise, 15000);
  await makeVisit(world, patient, doctor, { status: 'completed', start: after(visit.start, DAY) });
  assert.deepEqual(await listed(patient, '/wallet', 'amountPaise'), [15000]);
});

test('a visit is confirmed before it is completed, and only by staff', async () => {
  const { desk, doctor, patient } = await makeHospital(world);
  const visit = await makeVisit(world, patient, doctor);

  await assert.rejects(move(desk, visit, 'completed'), { status: 409, code: 'confirm_first' });
  await assert.rejects(move(patient, visit, 'confirmed'), { status: 403 });
  await move(doctor.user, visit, 'confirmed');
  await assert.rejects(move(desk, visit, 'no_show'), { code: 'visit_not_started' });

  world.clock.set(visit.start);
  assert.deepEqual((await move(desk, visit, 'no_show')).tasks, []);
  await assert.rejects(move(desk, visit, 'completed'), { code: 'appointment_moved_on' });
  assert.equal((await patient.get('/wallet')).balancePaise, 0);
});

test('a rejection says who and why, tells the patient once and frees the slot', async () => {
  const { desk, doctor, patient } = await makeHospital(world);
  const visit = await makeVisit(world, patient, doctor);
  await move(desk, visit, 'cancelled', 'The doctor is in surgery');
  const { events } = await move(desk, visit, 'cancelled', 'Again');

  assert.deepEqual(
    events.map(({ byRole, reason }) => [byRole, reason]),
    [
      ['patient', null],
      ['partner', 'The doctor is in surgery'],
    ]
  );
  assert.deepEqual(await listed(patient, '/notices', 'kind'), ['appointment_cancelled']);
  assert.equal((await bookSlot(patient, { id: visit.slotId })).status, 'booked');
});

test('the patient can change a visit 120 minutes before it, and not a moment later', async () => {
  const { doctor, patient } = await makeHospital(world);
  const visit = await makeVisit(world, patient, doctor, { start: after(TEST_START, 2 * HOUR) });

  world.clock.advance(1);
  const tooLate = { status: 409, code: 'too_late_to_change' };
  await assert.rejects(move(patient, visit, 'cancelled'), tooLate);
  await assert.rejects(reschedule(patient, visit, await makeSlot(world, doctor)), tooLate);
  world.clock.advance(-1);
  assert.equal((await move(patient, visit, 'cancelled')).status, 'cancelled');
});

test('a reschedule swaps the slots, moves the reminders and needs confirming afresh', async () => {
  const { doctor, patient } = await makeHospital(world);
  const visit = await makeVisit(world, patient, doctor, { status: 'confirmed' });
  const slot = await makeSlot(world, doctor, { start: after(visit.start, DAY) });
  await reschedule(patient, visit, slot);
  const { status, slotId, events } = await reschedule(patient, visit, slot);

  assert.deepEqual([status, slotId, events.length], ['booked', slot.id, 3]);
  assert.deepEqual(await listed(patient, '/reminders', 'sendAt'), hoursBefore(slot, 24, 1));
  assert.equal((await bookSlot(patient, { id: visit.slotId })).start, visit.start);
});

test('a desk cannot confirm a time that it has not seen', async () => {
  const { desk, doctor, patient } = await makeHospital(world);
  const { id, start } = await makeVisit(world, patient, doctor);
  const slot = await makeSlot(world, doctor, { start: after(start, DAY) });
  const moved = await patient.post(`/appointments/${id}/reschedule`, { slotId: slot.id });

  const confirm = seen =>
    desk.post(`/appointments/${id}/status`, { status: 'confirmed', start: seen });
  await assert.rejects(confirm(start), { status: 409, code: 'appointment_moved_on' });
  assert.equal((await confirm(moved.start)).status, 'confirmed');
});

test('a refused reschedule keeps the time that the patient had', async () => {
  const { hospital, doctor, patient } = await makeHospital(world);
  const visit = await makeVisit(world, patient, doctor);
  const start = after(visit.start, DAY);
  const taken = await makeVisit(world, await makePatient(world), doctor, { start });
  const elsewhere = await makeSlot(world, await makeDoctor(world, { partnerId: hospital.id }));
  const call = await makeSlot(world, doctor, { start: after(start, HOUR), mode: 'video' });

  await assert.rejects(reschedule(patient, visit, { id: taken.slotId }), { code: 'slot_taken' });
  await assert.rejects(reschedule(patient, visit, elsewhere), { code: 'slot_of_another' });
  await assert.rejects(reschedule(patient, visit, call), { code: 'slot_of_another' });
  assert.deepEqual(await patient.get(`/appointments/${visit.id}`), visit);
});

test('a teleconsult keeps its payment when moved, and is refunded once when cancelled', async () => {
  const { desk, doctor, patient } = await makeHospital(world, { teleFeePaise: 40000 });
  const options = { inMinutes: 180, mode: 'audio', reason: 'Dizzy' };
  const call = await makeTeleconsult(world, { patient, doctor }, options);
  const moved = await reschedule(patient, call, await makeSlot(world, doctor, { mode: 'video' }));
  assert.deepEqual([moved.mode, moved.paymentId, moved.refunds], ['audio', call.paymentId, []]);
  assert.equal((await desk.get(`/appointments/${call.id}`)).reason, undefined);

  const [{ refunds }] = await Promise.all([patient, desk].map(by => move(by, call, 'cancelled')));
  assert.deepEqual(
    refunds.map(({ amountPaise }) => amountPaise),
    [40000]
  );
});

test('a reminder whose moment has passed at booking is skipped', async () => {
  const { doctor, patient } = await makeHospital(world);
  await makeVisit(world, patient, doctor, { start: after(TEST_START, 30 * MINUTE) });
  const visit = await makeVisit(world, patient, doctor, { start: after(TEST_START, 3 * HOUR) });
  assert.deepEqual(await listed(patient, '/reminders', 'sendAt'), hoursBefore(visit, 1));
});

test('two servers send each reminder once, and name no doctor', async t => {
  const { doctor, patient } = await makeHospital(world);
  const visit = await makeVisit(world, patient, doctor);
  const twin = { ...world, database: openDatabase(world.settings.databaseUrl) };
  t.after(twin.database.close);
  const texts = () => world.sms.sent.filter(({ to }) => to === patient.phone);

  for (const [index, sendAt] of hoursBefore(visit, 24, 1).entries()) {
    world.clock.set(sendAt);
    await Promise.all([world, twin, world, twin].map(sendReminders));
    await world.runJobs();
    assert.equal(texts().length, index + 1);
  }
  assert.doesNotMatch(texts()[0].text, /Devrukh/);
  assert.equal((await listed(patient, '/notices', 'kind')).length, 2);
});

test('after an outage a visit gets one reminder, or none if it has begun', async () => {
  const { doctor, patient } = await makeHospital(world);
  const begun = await makeVisit(world, patient, doctor);
  const ahead = await makeVisit(world, patient, doctor, { start: after(begun.start, 30 * MINUTE) });
  world.clock.set(begun.start);
  await sendReminders(world);

  assert.deepEqual(await listed(patient, '/notices', 'details'), [
    { appointmentId: ahead.id, start: ahead.start },
  ]);
});

test('lists put what is ahead soonest first and history latest first, a page at a time', async () => {
  const { desk, doctor, patient } = await makeHospital(world);
  const ids = [];
  for (const [days, status] of ['booked', 'cancelled', 'confirmed', 'booked'].entries()) {
    const start = after(TEST_START, days * DAY + HOUR);
    ids.push((await makeVisit(world, patient, doctor, { start, status })).id);
  }
  world.clock.advance(3 * HOUR);

  assert.deepEqual(await listed(patient, '/appointments?when=past', 'id'), [ids[1], ids[0]]);
  const { items, next, counts } = await desk.get('/appointments?when=upcoming&limit=1');
  assert.deepEqual([items[0].id, counts], [ids[2], { new: 2, today: 1, upcoming: 2 }]);
  assert.deepEqual(await listed(desk, `/appointments?when=upcoming&after=${next}`, 'id'), [ids[3]]);
  assert.deepEqual(await listed(desk, '/appointments?status=booked&q=MEERA', 'id'), [
    ids[0],
    ids[3],
  ]);
  const byPhone = `/appointments?when=open&q=0${patient.phone.slice(3, 8)} ${patient.phone.slice(8)}`;
  assert.deepEqual(await listed(desk, byPhone, 'id'), [ids[0], ids[2], ids[3]]);
  assert.deepEqual(await listed(desk, '/appointments?q=%25', 'id'), []);
});

test('a concierge sees who, where, when and how much, and nothing medical', async () => {
  const { cityId, doctor, patient } = await makeHospital(world);
  const agent = await makeConcierge(world, { cityId });
  await patient.patch(`/members/${patient.memberId}`, { allergies: 'Penicillin' });
  const url = `/appointments/${(await makeVisit(world, patient, doctor)).id}`;

  const { member, contact, pricePaise, documents } = await agent.get(url);
  assert.deepEqual([contact.phone, pricePaise], [patient.phone, 60000]);
  assert.deepEqual([member.allergies, documents], [undefined, undefined]);
  assert.equal((await doctor.user.get(url)).member.allergies, 'Penicillin');
});
