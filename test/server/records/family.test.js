import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MINUTE } from '../../../rules/time.js';
import { makePatient } from '../../support/make.js';
import { makeHospital, makeVisit } from '../../support/makeAppointments.js';
import { makeOrder, makeShop } from '../../support/makeOrders.js';
import {
  makeManyRecords,
  makeRecord,
  makeShare,
  storedFiles,
  withStoreDown,
} from '../../support/makeRecords.js';
import { worldForFile } from '../../support/worldForFile.js';

const world = await worldForFile();

const addFather = async patient =>
  (
    await patient.post('/members', {
      name: 'Raghav Nadkar',
      relation: 'parent',
      dob: '1955-03-02',
      sex: 'male',
    })
  ).id;

const titlesAt = async (patient, url) => (await patient.get(url)).items.map(({ title }) => title);

test('records are listed by date, and filtered by member, type and title', async () => {
  const patient = await makePatient(world);
  const memberId = await addFather(patient);
  await makeRecord(world, patient, { title: 'Knee X-ray', type: 'scan', date: '2026-12-18' });
  await makeRecord(world, patient, { title: 'Lipids 100%', date: '2027-01-05', memberId });
  await makeRecord(world, patient, { title: 'Tablets', date: '2026-12-10', memberId });

  const { next } = await patient.get('/records?limit=1');
  assert.deepEqual(await titlesAt(patient, `/records?after=${next}`), ['Knee X-ray', 'Tablets']);
  assert.deepEqual(await titlesAt(patient, `/records?memberId=${memberId}`), [
    'Lipids 100%',
    'Tablets',
  ]);
  assert.deepEqual(await titlesAt(patient, '/records?type=scan&q=KNEE'), ['Knee X-ray']);
  assert.deepEqual(await titlesAt(patient, '/records?q=%25'), ['Lipids 100%']);
});

test('the changes after a revision hold each edit, share and revocation, and nothing else', async () => {
  const { patient, doctor } = await makeHospital(world);
  const record = await makeRecord(world, patient);
  await makeManyRecords(world, patient, 1000);
  let since = 0;
  const pull = async () => {
    const changes = await patient.get(`/records/changes?since=${since}`);
    since = changes.revision;
    return changes;
  };
  assert.deepEqual([(await pull()).hasMore, (await pull()).items.length], [true, 1]);

  await patient.patch(`/records/${record.id}`, { title: ' ECG ' });
  assert.equal((await pull()).items[0].title, 'ECG');
  const share = await makeShare(patient, record, doctor);
  assert.equal((await pull()).items[0].shares[0].id, share.id);
  await patient.delete(`/shares/${share.id}`);
  assert.deepEqual((await pull()).items[0].shares, []);
  await patient.delete(`/records/${record.id}`);
  assert.deepEqual(await pull(), { items: [], revision: since, total: 1000, hasMore: false });
});

test('a record cannot be moved to someone else’s member', async () => {
  const [patient, { memberId }] = [await makePatient(world), await makePatient(world)];
  const { id } = await makeRecord(world, patient);
  await assert.rejects(patient.patch(`/records/${id}`, { memberId }), { status: 404 });
});

test('a member deleted while the store is down leaves the doctor’s list at once, and their files go on retry', async () => {
  const { patient, doctor } = await makeHospital(world);
  const memberId = await addFather(patient);
  const records = [
    await makeRecord(world, patient, { memberId }),
    await makeRecord(world, patient, { memberId }),
    await makeRecord(world, patient),
  ];
  const fileCounts = () =>
    Promise.all(records.map(async record => (await storedFiles(world, record)).length));
  await makeShare(patient, records[0], doctor);

  await withStoreDown(world, async () => {
    await patient.delete(`/members/${memberId}`);
    assert.deepEqual((await doctor.user.get('/shares')).items, []);
    await world.runJobs();
  });
  assert.deepEqual(await fileCounts(), [1, 1, 1]);

  world.clock.advance(MINUTE);
  await world.runJobs();
  assert.deepEqual(await fileCounts(), [0, 0, 1]);
});

test('"Self" cannot be deleted, nor a member with an open order or appointment, which is named', async () => {
  const { patient, pharmacy } = await makeShop(world);
  const memberId = await addFather(patient);
  const order = await makeOrder(world, patient, pharmacy, { memberId });
  const visit = await makeVisit(world, patient, (await makeHospital(world)).doctor, { memberId });
  const remove = () => patient.delete(`/members/${memberId}`);

  await assert.rejects(patient.delete(`/members/${patient.memberId}`), { code: 'one_self' });
  await assert.rejects(remove(), { status: 409, message: new RegExp(`order K-${order.number}`) });
  await patient.post(`/orders/${order.id}/status`, { status: 'cancelled' });
  await assert.rejects(remove(), { status: 409, message: /appointment on 09\/01\/2027/ });
  await patient.post(`/appointments/${visit.id}/status`, { status: 'cancelled' });

  await remove();
  assert.equal((await patient.get(`/orders/${order.id}`)).memberId, null);
});
