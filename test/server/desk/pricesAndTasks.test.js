import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MINUTE } from '../../../rules/time.js';
import { updateUser } from '../../../server/queries/users.js';
import { makeConcierge, makePartner, makeStaff } from '../../support/make.js';
import { makeHospital, makeLabVisit, makeVisit } from '../../support/makeAppointments.js';
import { makeLabTest } from '../../support/makeCatalogue.js';
import { worldForFile } from '../../support/worldForFile.js';

const world = await worldForFile();
const onMonday = clock => ({ start: new Date(`2027-01-11T${clock}:00Z`) });

const idsIn = async (agent, view) =>
  (await agent.get(`/concierge-visits?view=${view}`)).items.map(({ id }) => id);

const mark = (agent, task, status = 'done') =>
  agent.post(`/concierge-tasks/${task.id}/status`, { status });

test('a new fee and the offer switch reach new bookings only', async () => {
  const { desk, doctor, patient } = await makeHospital(world);
  const { id } = await makeVisit(world, patient, doctor);
  const setFees = fees => desk.patch(`/partner/doctors/${doctor.id}`, fees);
  await setFees({ feePaise: 75000, teleFeePaise: 30000 });
  await desk.patch('/partner', { offer: false });

  const visits = [
    await patient.get(`/appointments/${id}`),
    await makeVisit(world, patient, doctor, onMonday('05:00')),
  ];
  assert.deepEqual(
    visits.map(visit => [visit.pricePaise, visit.cashbackPaise]),
    [
      [60000, 20000],
      [75000, 0],
    ]
  );
  assert.equal((await patient.get(`/doctors/${doctor.id}`)).teleEnabled, true);
  await assert.rejects(setFees({ teleFeePaise: 99 }), { code: 'tele_fee_too_low' });
});

test("a lab's price, discount and switches show in the next comparison", async () => {
  const { cityId, desk, patient } = await makeHospital(world);
  const labDesk = await makeStaff(world, await makePartner(world, { type: 'lab', cityId }));
  const { id } = await makeLabTest(world, { name: 'Lipid profile (fasting)' });
  const set = (changes, staff = labDesk) =>
    staff.put(`/partner/lab-prices/${id}`, { mrpPaise: 100000, discountPct: 34, ...changes });
  const pricesAfter = async changes => {
    await set(changes);
    return (await patient.get(`/lab-tests/${id}/prices`)).items.map(each => each.pricePaise);
  };
  const count = async query => (await labDesk.get(`/partner/lab-prices?${query}`)).items.length;

  assert.equal(await count('listed=false&q=FASTING+lip'), 1);
  assert.deepEqual(await pricesAfter({}), [66000]);
  assert.deepEqual(await pricesAfter({ offer: false }), [100000]);
  assert.deepEqual(await pricesAfter({ available: false }), []);
  assert.deepEqual(
    [await count('q=lipid'), await count('q=%25'), await count('listed=false&q=lipid')],
    [1, 0, 0]
  );
  await assert.rejects(set({ discountPct: 51 }), { status: 400 });
  await assert.rejects(set({}, desk), { status: 403 });
});

test("an agent's tasks come by visit and due time, with nothing medical", async () => {
  const { cityId, doctor, patient } = await makeHospital(world);
  const agent = await makeConcierge(world, { cityId });
  const lab = await makePartner(world, { type: 'lab', cityId });
  await makeVisit(world, patient, doctor, onMonday('08:00'));
  const { labTest } = await makeLabVisit(world, patient, lab, onMonday('05:00'));

  const first = await agent.get('/concierge-tasks?limit=1');
  const second = await agent.get(`/concierge-tasks?limit=1&after=${first.next}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ dueAt }) => dueAt.slice(11, 16)),
    ['04:45', '05:00', '05:15', '07:45', '08:00', '08:15']
  );
  const { patientName, contactPhone, pricePaise, partner } = first.items[0].visit;
  assert.deepEqual(
    [patientName, contactPhone, pricePaise, partner.name],
    [patient.name, patient.phone, 70000, lab.name]
  );
  assert.ok(!JSON.stringify(first).includes(labTest.name));
});

test('a visit is done once all its tasks are, and a slip can be undone', async () => {
  const { cityId, doctor, patient } = await makeHospital(world);
  const agent = await makeConcierge(world, { cityId });
  const { id, tasks } = await makeVisit(world, patient, doctor, { status: 'completed' });

  const marked = await mark(agent, tasks[0]);
  world.clock.advance(MINUTE);
  assert.deepEqual(await mark(agent, tasks[0]), marked);
  assert.equal((await patient.get(`/appointments/${id}`)).tasks[0].status, 'done');

  for (const task of tasks) await mark(agent, task);
  assert.deepEqual([await idsIn(agent, 'mine'), await idsIn(agent, 'done')], [[], [id]]);
  assert.equal((await mark(agent, tasks[2], 'open')).tasks[2].doneAt, null);
  assert.deepEqual([await idsIn(agent, 'mine'), await idsIn(agent, 'done')], [[id], []]);
});

test('a cancelled visit leaves no work, and none can be reopened', async () => {
  const { cityId, doctor, patient } = await makeHospital(world);
  const agent = await makeConcierge(world, { cityId });
  const { id, tasks } = await makeVisit(world, patient, doctor);
  await mark(agent, tasks[0]);
  await patient.post(`/appointments/${id}/status`, { status: 'cancelled' });

  await assert.rejects(mark(agent, tasks[0], 'open'), { code: 'visit_called_off' });
  assert.deepEqual((await agent.get('/concierge-tasks')).items, []);
});

test('one agent takes a queued visit, and it returns to the queue if they leave', async () => {
  const { cityId, doctor, patient } = await makeHospital(world);
  const { id, tasks } = await makeVisit(world, patient, doctor);
  const agents = await Promise.all([1, 2, 3].map(() => makeConcierge(world, { cityId })));
  assert.deepEqual(await idsIn(agents[0], 'queue'), [id]);
  await assert.rejects(mark(agents[0], tasks[0]), { status: 404 });

  const claim = agent => agent.send('POST', `/concierge-visits/${id}/claim`);
  const statuses = (await Promise.all(agents.map(claim))).map(({ status }) => status);
  assert.deepEqual(statuses.toSorted(), [200, 409, 409]);

  const [winner, loser] = [200, 409].map(status => agents[statuses.indexOf(status)]);
  assert.deepEqual([await idsIn(winner, 'mine'), await idsIn(loser, 'open')], [[id], []]);
  await updateUser(world.database, winner.id, { active: false });
  await claim(loser);
  assert.deepEqual(await idsIn(loser, 'mine'), [id]);
});
