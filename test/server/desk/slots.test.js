import assert from 'node:assert/strict';
import { afterEach, before, describe, test } from 'node:test';

import { DAY } from '../../../rules/time.js';
import { TEST_START } from '../../standIns/clock.js';
import { makeDoctor, makePartner, makePatient, makeStaff } from '../../support/make.js';
import { bookSlot, makeHospital, makeLabPrice } from '../../support/makeAppointments.js';
import { makeLabTest } from '../../support/makeCatalogue.js';
import { hoursFrom, scheduleFor } from '../../support/makeSchedules.js';
import { worldForFile } from '../../support/worldForFile.js';

const world = await worldForFile();
const MONDAY = '2027-01-11';
const at = clock => `${MONDAY}T${clock}:00+05:30`;

afterEach(() => world.clock.set(TEST_START));

const makeDesk = async hours => {
  const cast = await makeHospital(world);
  const schedule = scheduleFor(cast.desk, cast.doctor);
  if (hours) await schedule.setHours(hours);
  return { ...cast, schedule };
};

for (const zone of ['UTC', 'America/Los_Angeles']) {
  describe(`with the server in ${zone}`, () => {
    before(() => {
      process.env.TZ = zone;
      assert.equal(new Intl.DateTimeFormat().resolvedOptions().timeZone, zone);
    });

    test("a doctor's slots may touch but never overlap, whatever their modes", async () => {
      const { doctor } = await makeDesk();
      const own = scheduleFor(doctor.user, doctor);
      await own.addSlot(at('10:00'));
      await assert.rejects(own.addSlot(at('10:05'), { mode: 'video' }), {
        status: 409,
        code: 'slot_overlaps',
      });
      await own.addSlot(at('10:15'), { mode: 'video' });
      assert.deepEqual(await own.freeHours(MONDAY), [10, 10.25]);
    });

    test("weekly hours are India's, from one midnight to the next", async () => {
      const hourly = { minutes: 60, weekdays: [1] };
      const { schedule } = await makeDesk(hoursFrom(9, 12, hourly));
      assert.deepEqual(
        (await schedule.free(MONDAY)).map(({ start }) => start),
        ['03:30', '04:30', '05:30'].map(clock => `${MONDAY}T${clock}:00.000Z`)
      );

      await schedule.setHours([...hoursFrom(0, 1, hourly), ...hoursFrom(23, 24, hourly)]);
      assert.deepEqual(await schedule.freeHours(MONDAY), [0, 23]);
      assert.deepEqual(await schedule.free('2027-01-10'), []);
      const { items } = await schedule.days();
      assert.deepEqual(
        items.find(({ free }) => free > 0),
        { date: MONDAY, free: 2, total: 2 }
      );
    });

    test('a withdrawn free slot vanishes, and a booked one stays until it is cancelled', async () => {
      const { desk, patient, schedule } = await makeDesk(hoursFrom(10, 11.5));
      const [ten, halfPast] = await schedule.free(MONDAY);
      const { id } = await bookSlot(patient, halfPast);
      for (const slot of [ten, halfPast]) await desk.patch(`/slots/${slot.id}`, { blocked: true });

      assert.deepEqual(await schedule.freeHours(MONDAY), [11]);
      await assert.rejects(bookSlot(patient, ten), { status: 409, code: 'slot_taken' });
      assert.equal((await patient.get(`/appointments/${id}`)).status, 'booked');

      await patient.post(`/appointments/${id}/status`, { status: 'cancelled' });
      await schedule.setHours(hoursFrom(10, 11.5));
      assert.deepEqual(await schedule.freeHours(MONDAY), [11]);

      await desk.patch(`/slots/${ten.id}`, { blocked: false });
      assert.deepEqual(await schedule.freeHours(MONDAY), [10, 11]);
    });
  });
}

test('a stale tap on a slot that new hours or leave removed is refused as taken', async () => {
  const { patient, schedule } = await makeDesk(hoursFrom(10, 11));
  const [ten, halfPast] = await schedule.free(MONDAY);
  const [, tuesday] = await schedule.free('2027-01-12');
  const { id } = await bookSlot(patient, halfPast);
  await schedule.setHours(hoursFrom(10.5, 11));
  await schedule.addLeave('2027-01-12');

  const taken = { status: 409, code: 'slot_taken' };
  await assert.rejects(bookSlot(patient, ten), taken);
  await assert.rejects(
    patient.post(`/appointments/${id}/reschedule`, { slotId: tuesday.id }),
    taken
  );
  await assert.rejects(bookSlot(patient, { id: crypto.randomUUID() }), { status: 404 });
});

test('a slot that has started is not offered, and a video slot is offered for audio', async () => {
  const { schedule } = await makeDesk([
    ...hoursFrom(8.5, 10),
    ...hoursFrom(12, 12.5, { mode: 'video' }),
    ...hoursFrom(13, 13.5, { mode: 'audio' }),
  ]);
  const today = mode => schedule.freeHours('2027-01-07', { mode });
  assert.deepEqual(await today(''), [9.5, 12, 13]);
  assert.deepEqual(await today('video'), [12]);
  assert.deepEqual(await today('audio'), [12, 13]);

  world.clock.set('2027-01-07T09:30:00+05:30');
  assert.deepEqual(await today('in_person'), []);
  const { items, firstSlots } = await schedule.days({ mode: 'in_person' });
  assert.deepEqual([items[0].free, items[1].free], [0, 3]);
  assert.deepEqual(firstSlots, await schedule.free('2027-01-08', { mode: 'in_person' }));
});

test("a lab's time is offered once, until its last seat is taken", async () => {
  const { cityId } = await makeHospital(world);
  const lab = await makePartner(world, { type: 'lab', cityId });
  const { testId: labTestId } = await makeLabPrice(world, lab, await makeLabTest(world));
  const schedule = scheduleFor(await makeStaff(world, lab), lab);
  await schedule.setHours(hoursFrom(7, 7.5, { mode: 'lab', seats: 2 }));
  await schedule.addSlot(at('07:00'), { mode: 'lab' });

  for (const name of ['Asha', 'Bela', 'Chitra']) {
    const offered = await schedule.free(MONDAY);
    assert.equal(offered.length, 1);
    await bookSlot(await makePatient(world, { cityId, name }), offered[0], { labTestId });
  }
  assert.deepEqual(await schedule.free(MONDAY), []);
  const [{ seats, taken, patientNames }] = await schedule.times(MONDAY);
  assert.deepEqual([seats, taken, patientNames], [3, 3, ['Asha', 'Bela', 'Chitra']]);
});

test('a one-off slot is made once, outlasts a change of hours, and can be removed while free', async () => {
  const { desk, schedule } = await makeDesk();
  const add = () => schedule.addSlot(at('10:15'), {}, { 'idempotency-key': 'one' });
  const [first, again] = await Promise.all([add(), add()]);
  assert.deepEqual(again, first);

  await schedule.setHours(hoursFrom(10, 11));
  const [, regular] = await schedule.free(MONDAY);
  assert.deepEqual(await schedule.freeHours(MONDAY), [10.25, 10.5]);
  await assert.rejects(desk.delete(`/slots/${regular.id}`), { code: 'slot_not_removable' });
  await desk.delete(`/slots/${first.id}`);
  assert.deepEqual(await schedule.freeHours(MONDAY), [10, 10.5]);
});

test('a one-off slot that could never be booked is refused', async () => {
  const { schedule } = await makeDesk();
  await schedule.addLeave('2027-01-12');
  await assert.rejects(schedule.addSlot(TEST_START), { code: 'slot_in_past' });
  await assert.rejects(schedule.addSlot('9999-12-31T23:00:00Z'), { code: 'too_far_ahead' });
  await assert.rejects(schedule.addSlot('2027-01-11T19:00:00Z'), { code: 'on_leave' });
  await assert.rejects(schedule.addSlot(at('10:00'), { mode: 'lab' }), {
    code: 'mode_not_offered',
  });

  const independent = await makeDoctor(world);
  await assert.rejects(scheduleFor(independent.user, independent).addSlot(at('10:00')), {
    message: 'The mode must be video or audio for this schedule.',
  });
});

test('two servers together keep slots 30 days ahead, and clear away unused ones', async () => {
  const { patient, schedule } = await makeDesk(hoursFrom(10, 11));
  await bookSlot(patient, (await schedule.free('2027-01-08'))[0]);
  await schedule.addLeave('2027-02-08');
  assert.deepEqual(await schedule.freeHours('2027-02-06'), [10, 10.5]);
  assert.deepEqual(await schedule.freeHours('2027-02-07'), []);

  world.clock.advance(3 * DAY);
  await Promise.all([world.runJobs(), world.runJobs()]);
  const february = ['07', '08', '09', '10'].map(day => schedule.freeHours(`2027-02-${day}`));
  assert.deepEqual(await Promise.all(february), [[10, 10.5], [], [10, 10.5], []]);
  assert.deepEqual(
    (await schedule.times('2027-01-08')).map(({ taken }) => taken),
    [1]
  );
});
