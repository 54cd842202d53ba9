import assert from 'node:assert/strict';
import { test } from 'node:test';

import { after, DAY, MINUTE } from '../../../rules/time.js';
import { updateUser } from '../../../server/queries/users.js';
import { makeConcierge, makePatient, makeStaff } from '../../support/make.js';
import { makeHospital, makeVisit } from '../../support/makeAppointments.js';
import { makeOrder, makeShop } from '../../support/makeOrders.js';
import {
  download,
  makeRecord,
  makeShare,
  pdfSaying,
  storedFiles,
  upload,
} from '../../support/makeRecords.js';
import { pay } from '../../support/pay.js';
import { worldForFile } from '../../support/worldForFile.js';

const world = await worldForFile();

const linkFor = async (user, { id }) => (await user.get(`/records/${id}/link`)).url;
const statusOf = async url => (await world.anyone.send('GET', url)).status;
const assertOpens = async (user, record) =>
  assert.deepEqual(await download(world, user, record), pdfSaying('Made up'));
const assertShut = async (user, record) => {
  await assert.rejects(user.get(`/records/${record.id}`), { status: 404 });
  await assert.rejects(linkFor(user, record), { status: 404 });
};

const makeSharedRecord = async () => {
  const cast = await makeHospital(world);
  const record = await makeRecord(world, cast.patient);
  return { ...cast, record, share: await makeShare(cast.patient, record, cast.doctor) };
};

test('a link needs no token, lasts five minutes, and cannot be altered', async () => {
  const { patient, record } = await makeSharedRecord();
  const url = await linkFor(patient, record);
  const other = await linkFor(patient, await makeRecord(world, patient));

  assert.equal(await statusOf(other.replace(/[^.]+$/, url.split('.').at(-1))), 404);
  assert.equal(await statusOf(url.slice(0, -1)), 404);
  world.clock.advance(5 * MINUTE - 1);
  assert.equal(await statusOf(url), 200);
  world.clock.advance(1);
  assert.equal(await statusOf(url), 404);
});

test('one revoke ends a doctor’s access and their links, however often it was shared', async () => {
  const { patient, doctor, record, share } = await makeSharedRecord();
  await makeShare(patient, record, doctor);
  const url = await linkFor(doctor.user, record);
  assert.equal(await statusOf(url), 200);

  await patient.delete(`/shares/${share.id}`);
  assert.equal((await patient.delete(`/shares/${share.id}`)).revoked, true);
  assert.equal(await statusOf(url), 404);
  assert.deepEqual((await doctor.user.get('/shares')).items, []);
  await assertShut(doctor.user, record);
});

test('a share lapses after 30 days, and its links with it', async () => {
  const { doctor, record, share } = await makeSharedRecord();
  assert.equal(share.expiresAt, after(world.clock.now(), 30 * DAY).toISOString());
  world.clock.advance(30 * DAY - MINUTE);
  const url = await linkFor(doctor.user, record);

  world.clock.advance(MINUTE);
  assert.equal(await statusOf(url), 404);
  assert.deepEqual((await doctor.user.get('/shares')).items, []);
});

test('a doctor finds shares by any part of the patient’s name', async () => {
  const { doctor, share } = await makeSharedRecord();
  const idsFor = async q => (await doctor.user.get(`/shares?q=${q}`)).items.map(({ id }) => id);
  assert.deepEqual(await idsFor('NADK'), [share.id]);
  assert.deepEqual(await idsFor('Zoya'), []);
});

test('a deactivated doctor’s link stops at once', async () => {
  const { doctor, record } = await makeSharedRecord();
  const url = await linkFor(doctor.user, record);
  await updateUser(world.database, doctor.user.id, { active: false });
  assert.equal(await statusOf(url), 404);
});

test('a visit opens no record to its doctor, desk or concierge, and a share opens just one', async () => {
  const { cityId, patient, doctor, desk, record: shared } = await makeSharedRecord();
  const concierge = await makeConcierge(world, { cityId });
  await makeVisit(world, patient, doctor);

  await assertShut(doctor.user, await makeRecord(world, patient));
  for (const user of [desk, concierge, await makePatient(world)]) await assertShut(user, shared);
  assert.equal((await doctor.user.get(`/records/${shared.id}`)).shares, undefined);
});

test('the owner sees who opened a record, when, and how often', async () => {
  const { patient, doctor, record } = await makeSharedRecord();
  await assertOpens(patient, record);
  world.clock.advance(MINUTE);
  await assertOpens(doctor.user, record);
  await assertOpens(doctor.user, record);

  const { items } = await patient.get(`/records/${record.id}/reads`);
  assert.deepEqual(
    items.map(({ name, times }) => `${name} ×${times}`),
    ['Dr Anjali Devrukh ×2', 'Meera Nadkar ×1']
  );
  assert.equal(items[0].at, world.clock.now().toISOString());
});

test('a pharmacy opens an order’s prescription, from payment until 30 days after delivery', async () => {
  const { patient, pharmacy, chemist } = await makeShop(world);
  const record = await makeRecord(world, patient);
  const order = await makeOrder(world, patient, pharmacy, {
    status: 'pending_payment',
    prescriptionRecordId: record.id,
  });
  await assertShut(chemist, record);

  await pay(world, order.payUrl);
  await assertOpens(chemist, record);
  await assertShut(chemist, await makeRecord(world, patient));
  await assertShut((await makeShop(world)).chemist, record);

  for (const status of ['accepted', 'out_for_delivery', 'delivered']) {
    await chemist.post(`/orders/${order.id}/status`, { status });
  }
  world.clock.advance(30 * DAY - 1);
  await assertOpens(chemist, record);
  world.clock.advance(1);
  await assertShut(chemist, record);
});

test('an open order holds its prescription, and a rejection lets it go', async () => {
  const { patient, pharmacy, chemist } = await makeShop(world);
  const record = await makeRecord(world, patient);
  const path = `/records/${record.id}`;
  const order = await makeOrder(world, patient, pharmacy, { prescriptionRecordId: record.id });
  const inUse = { status: 409, message: new RegExp(`K-${order.number}`) };
  await assert.rejects(patient.delete(path), inUse);
  await assert.rejects(patient.patch(path, { type: 'bill' }), inUse);

  await chemist.post(`/orders/${order.id}/status`, { status: 'rejected', reason: 'Out of stock' });
  await assertShut(chemist, record);
  assert.deepEqual(await patient.delete(path), { ok: true });
});

test('a desk’s report lands in the member’s Records, and only that desk can withdraw it', async () => {
  const { hospital, patient, doctor, desk } = await makeHospital(world);
  const { id: memberId } = await patient.post('/members', {
    name: 'Diya',
    relation: 'child',
    dob: '2018-03-02',
    sex: 'female',
  });
  const visit = await makeVisit(world, patient, doctor, { memberId });
  const sent = await upload(desk, `/appointments/${visit.id}/documents`);

  const [record] = (await patient.get(`/records?memberId=${memberId}`)).items;
  assert.deepEqual([record.id, record.senderName], [sent.id, 'Champavan Hospital']);
  assert.equal((await patient.get('/notices')).items[0].kind, 'document_received');
  await assertShut(doctor.user, record);
  await assert.rejects(doctor.user.delete(`/documents/${sent.id}`), { status: 404 });

  await (await makeStaff(world, hospital)).delete(`/documents/${sent.id}`);
  await world.runJobs();
  await assertShut(patient, record);
  assert.deepEqual(await storedFiles(world, record), []);
});

test('a concierge sends and sees only their own bill, and a cancelled visit takes nothing', async () => {
  const { cityId, patient, doctor } = await makeHospital(world);
  const concierge = await makeConcierge(world, { cityId });
  const visit = await makeVisit(world, patient, doctor);
  const path = `/appointments/${visit.id}/documents`;

  await assertShut(concierge, await upload(doctor.user, path, { type: 'prescription' }));
  await assert.rejects(upload(concierge, path, { type: 'report' }), { status: 403 });
  const bill = await upload(concierge, path, { type: 'bill' });
  assert.deepEqual((await concierge.get(path)).items, [bill]);
  await assertOpens(concierge, bill);

  await patient.post(`/appointments/${visit.id}/status`, { status: 'cancelled' });
  await assert.rejects(upload(doctor.user, path), { code: 'visit_takes_no_documents' });
});
