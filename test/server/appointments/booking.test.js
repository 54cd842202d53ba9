import assert from 'node:assert/strict';
import { before, beforeEach, describe, test } from 'node:test';

import { after, DAY, HOUR, MINUTE } from '../../../rules/time.js';
import { sql } from '../../../server/database/sql.js';
import { TEST_START } from '../../standIns/clock.js';
import {
  makeConcierge,
  makeDoctor,
  makePartner,
  makePatient,
  makeSlot,
  makeStaff,
} from '../../support/make.js';
import { bookSlot, makeHospital, makeLabPrice, makeVisit } from '../../support/makeAppointments.js';
import { makeLabTest } from '../../support/makeCatalogue.js';
import { worldForFile } from '../../support/worldForFile.js';

const world = await worldForFile();
const many = (count, make) => Promise.all(Array.from({ length: count }, (_, i) => make(i)));
const crowd = await many(200, () => makePatient(world));
const inDays = days => after(TEST_START, days * DAY);

/** How many of these bookings, all made at once, ended each way. */
const tally = async bookings => {
  const counts = {};
  for (const { reason } of await Promise.allSettled(bookings)) {
    const outcome = reason ? `${reason.status} ${reason.code}` : 'booked';
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
};

const makeLab = async (cityId, price) => {
  const lab = await makePartner(world, { type: 'lab', cityId });
  const { testId } = await makeLabPrice(world, lab, await makeLabTest(world), price);
  return { lab, labTestId: testId };
};

beforeEach(() => world.clock.set(TEST_START));

['UTC', 'America/Los_Angeles'].forEach((zone, index) =>
  describe(`with the server in ${zone}`, () => {
    before(() => (process.env.TZ = zone));

    test('20 people booking one slot leave one appointment, with one set of tasks and reminders', async () => {
      const { doctor, desk } = await makeHospital(world);
      const slot = await makeSlot(world, doctor, { start: inDays(3 + index) });
      const outcomes = await tally(crowd.slice(0, 20).map(patient => bookSlot(patient, slot)));
      assert.deepEqual(outcomes, { booked: 1, '409 slot_taken': 19 });

      const { items } = await desk.get('/appointments');
      const winner = crowd.find(({ id }) => id === items[0].userId);
      const { tasks, reminders } = await winner.get(`/appointments/${items[0].id}`);
      assert.deepEqual([items.length, tasks.length, reminders.length], [1, 3, 2]);
    });

    test('a slot that started while the picker was open is refused', async () => {
      const { doctor, patient } = await makeHospital(world);
      const slot = await makeSlot(world, doctor, { start: '2027-01-07T10:00+05:30' });
      world.clock.set('2027-01-07T10:05+05:30');

      await assert.rejects(bookSlot(patient, slot), { status: 409, code: 'slot_started' });
      assert.deepEqual((await patient.get('/appointments')).items, []);
    });

    test('a cancelled visit leaves no reminder due', async () => {
      const { doctor, patient } = await makeHospital(world);
      const { id, start } = await makeVisit(world, patient, doctor);
      await patient.post(`/appointments/${id}/status`, { status: 'cancelled' });
      assert.deepEqual((await patient.get('/reminders')).items, []);

      world.clock.set(after(start, -HOUR));
      await world.runJobs();
      assert.deepEqual((await patient.get('/notices')).items, []);
    });

    test('a ₹1,000 test at 34% off costs ₹660, as compared and as booked', async () => {
      const { cityId, patient } = await makeHospital(world);
      const { lab, labTestId } = await makeLab(cityId, { discountPct: 34 });

      const { items } = await patient.get(`/lab-tests/${labTestId}/prices`);
      const visit = await makeVisit(world, patient, lab, { labTestId });
      assert.deepEqual(
        [items[0].pricePaise, visit.pricePaise, visit.cashbackPaise],
        [66000, 66000, 0]
      );
    });

    test('two desks completing one visit at once give one credit', async () => {
      const { hospital, desk, doctor, patient } = await makeHospital(world);
      const { id } = await makeVisit(world, patient, doctor, { status: 'confirmed' });
      const desks = [desk, await makeStaff(world, hospital)];
      await many(2, i => desks[i].post(`/appointments/${id}/status`, { status: 'completed' }));

      const { balancePaise, items } = await patient.get('/wallet');
      assert.deepEqual([balancePaise, items.length], [20000, 1]);
      assert.equal((await patient.get(`/appointments/${id}`)).events.length, 3);
    });

    test('a day’s appointments are those of the day in India', async () => {
      const { doctor, patient, desk } = await makeHospital(world);
      const { id } = await makeVisit(world, patient, doctor, { start: '2027-01-09T00:15+05:30' });
      await makeVisit(world, patient, doctor, { start: '2027-01-08T23:45+05:30' });

      const { items } = await desk.get('/appointments?date=2027-01-09');
      assert.deepEqual(
        items.map(each => each.id),
        [id]
      );
    });
  })
);

test('of 200 callers racing for one slot, one wins', async () => {
  const slot = await makeSlot(world, (await makeHospital(world)).doctor, { start: inDays(6) });
  const outcomes = await tally(crowd.map(patient => bookSlot(patient, slot)));
  assert.deepEqual(outcomes, { booked: 1, '409 slot_taken': 199 });
});

test('200 callers booking 200 slots are all served, and their concierge’s load is exact', async () => {
  const { cityId, doctor } = await makeHospital(world);
  const agent = await makeConcierge(world, { cityId });
  const slots = await many(200, i =>
    makeSlot(world, doctor, { start: after(inDays(10), i * 15 * MINUTE) })
  );

  assert.deepEqual(await tally(crowd.map((patient, i) => bookSlot(patient, slots[i]))), {
    booked: 200,
  });
  const load = sql`select sum(open_tasks) from concierge_loads where agent_id = ${agent.id}`;
  assert.equal(await world.database.value(load), 600);
});

test('a lab’s time takes as many bookings as it has seats', async () => {
  const { lab, labTestId } = await makeLab((await makeHospital(world)).cityId);
  const [shown] = await many(5, i => makeSlot(world, lab, { start: inDays(7), seat: i + 1 }));

  const bookings = crowd.slice(0, 12).map(patient => bookSlot(patient, shown, { labTestId }));
  assert.deepEqual(await tally(bookings), { booked: 5, '409 slot_taken': 7 });
});

test('a double tap books once', async () => {
  const { doctor, patient } = await makeHospital(world);
  const body = { slotId: (await makeSlot(world, doctor)).id, memberId: patient.memberId };
  const [first, second] = await many(2, () =>
    patient.post('/appointments', body, { 'idempotency-key': 'one tap' })
  );
  assert.equal(first.id, second.id);
});

test('one member cannot be in two places, but another member can take that slot', async () => {
  const { hospital, doctor, patient } = await makeHospital(world);
  const { start } = await makeVisit(world, patient, doctor);
  const colleague = await makeDoctor(world, { partnerId: hospital.id });
  const slot = await makeSlot(world, colleague, { start: after(start, 10 * MINUTE) });

  await assert.rejects(bookSlot(patient, slot), { code: 'member_busy' });
  const { id: memberId } = await patient.post('/members', { name: 'Diya', relation: 'child' });
  assert.equal((await bookSlot(patient, slot, { memberId })).member.name, 'Diya');
});

test('an account holds ten unpaid visits, back to back if it likes, however fast it asks', async () => {
  const { doctor, patient } = await makeHospital(world);
  const slots = await many(12, i =>
    makeSlot(world, doctor, { start: after(inDays(1), i * 15 * MINUTE) })
  );
  const outcomes = await tally(slots.map(slot => bookSlot(patient, slot)));
  assert.deepEqual(outcomes, { booked: 10, '409 too_many_appointments': 2 });
});

test('a booking that does not fit its slot is refused, and leaves the slot free', async () => {
  const { cityId, doctor, patient } = await makeHospital(world);
  const { lab, labTestId } = await makeLab(cityId, { available: false });
  const [visit, seat] = await Promise.all([makeSlot(world, doctor), makeSlot(world, lab)]);
  const call = await makeSlot(world, doctor, { mode: 'video', start: inDays(1) });

  await assert.rejects(bookSlot(patient, call), { code: 'slot_needs_payment' });
  await assert.rejects(bookSlot(patient, seat), { code: 'lab_test_mismatch' });
  await assert.rejects(bookSlot(patient, seat, { labTestId }), { code: 'not_bookable' });
  await assert.rejects(bookSlot(patient, visit, { labTestId }), { code: 'lab_test_mismatch' });
  await assert.rejects(bookSlot(patient, visit, { pricePaise: 50000 }), { code: 'terms_changed' });
  assert.equal((await bookSlot(patient, visit, { pricePaise: 60000 })).status, 'booked');
});

test('tasks go to the city’s least busy concierge or, with none, to the open queue', async () => {
  const { cityId, doctor, patient } = await makeHospital(world);
  const visitIn = days => makeVisit(world, patient, doctor, { start: inDays(days) });
  const agentsOf = ({ tasks }) => [...new Set(tasks.map(({ agentId }) => agentId))];
  await makeConcierge(world, { cityId, active: false });
  assert.deepEqual(agentsOf(await visitIn(1)), [null]);

  const joseph = await makeConcierge(world, { cityId });
  const first = await visitIn(2);
  const asha = await makeConcierge(world, { cityId });
  assert.deepEqual([agentsOf(first), agentsOf(await visitIn(3))], [[joseph.id], [asha.id]]);

  await patient.post(`/appointments/${first.id}/status`, { status: 'cancelled' });
  assert.deepEqual(agentsOf(await visitIn(4)), [joseph.id]);

  await world.database.run(
    sql`update concierge_tasks set status = 'done' where agent_id = ${asha.id} and type = 'registration'`
  );
  assert.deepEqual(agentsOf(await visitIn(5)), [asha.id]);
});
