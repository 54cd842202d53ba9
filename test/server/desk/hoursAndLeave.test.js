import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sql } from '../../../server/database/sql.js';
import { claimSlot } from '../../../server/operations/appointments/claimSlot.js';
import { eventually } from '../../support/eventually.js';
import { makePartner, makePatient, makeStaff } from '../../support/make.js';
import { bookSlot, makeHospital } from '../../support/makeAppointments.js';
import { hoursFrom, scheduleFor } from '../../support/makeSchedules.js';
import { makeTeleconsult } from '../../support/makeTeleconsults.js';
import { worldForFile } from '../../support/worldForFile.js';

const world = await worldForFile();
const MONDAY = '2027-01-11';
const reason = 'Doctor is on leave';

/** A doctor who works from 9 to 11, in half hours unless told otherwise. */
const makeMorning = async fields => {
  const cast = await makeHospital(world, { teleFeePaise: 40000 });
  const schedule = scheduleFor(cast.desk, cast.doctor);
  await schedule.setHours(hoursFrom(9, 11, fields));
  return { ...cast, schedule, slots: await schedule.free(MONDAY) };
};

const idsInTheWay = async change => {
  const { code, details } = await change.catch(error => error);
  assert.equal(code, 'bookings_in_the_way');
  return details.bookings.map(({ id }) => id);
};

test('saving the same hours again keeps the very same slots', async () => {
  const { schedule, slots } = await makeMorning();
  await schedule.setHours(hoursFrom(9, 11));
  assert.deepEqual(await schedule.free(MONDAY), slots);
});

test('hours that cannot be worked are refused with the cause', async () => {
  const { schedule, slots } = await makeMorning();
  const faults = {
    session_too_short: hoursFrom(11, 9),
    hours_overlap: [...hoursFrom(9, 11), ...hoursFrom(10.5, 12, { mode: 'video', weekdays: [3] })],
    one_seat_a_doctor: hoursFrom(9, 11, { seats: 2 }),
    mode_not_offered: hoursFrom(9, 11, { mode: 'lab' }),
  };
  for (const [code, hours] of Object.entries(faults)) {
    await assert.rejects(schedule.setHours(hours), { status: 400, code });
  }
  assert.deepEqual(await schedule.free(MONDAY), slots);
});

test('hours that strand a booking change nothing until it is cancelled with a reason', async () => {
  const { cityId, patient, schedule, slots } = await makeMorning();
  const other = await makePatient(world, { cityId });
  const [early, late] = [await bookSlot(patient, slots[0]), await bookSlot(other, slots[3])];

  assert.deepEqual(await idsInTheWay(schedule.setHours(hoursFrom(10, 11))), [early.id]);
  assert.deepEqual(await schedule.freeHours(MONDAY), [9.5, 10]);

  await schedule.setHours(hoursFrom(10, 11), { appointmentIds: [early.id, late.id], reason });
  assert.deepEqual(await schedule.freeHours(MONDAY), [10]);
  assert.equal((await other.get(`/appointments/${late.id}`)).status, 'booked');

  const event = (await patient.get(`/appointments/${early.id}`)).events.at(-1);
  assert.deepEqual([event.status, event.byRole, event.reason], ['cancelled', 'partner', reason]);
  assert.equal((await patient.get('/notices')).items[0].kind, 'appointment_cancelled');
});

test('a doctor’s new desk is not told who was booked at the old one', async () => {
  const { cityId, desk, doctor, patient, slots } = await makeMorning();
  const namesSeenBy = async staff =>
    (await staff.get(`/schedules/${doctor.id}/times?date=${MONDAY}`)).items[0].patientNames;
  await bookSlot(patient, slots[0]);
  assert.deepEqual(await namesSeenBy(desk), [patient.name]);

  const clinic = await makePartner(world, { type: 'clinic', cityId });
  const newDesk = await makeStaff(world, clinic);
  await world.database.run(
    sql`update doctors set partner_id = ${clinic.id} where id = ${doctor.id}`
  );

  assert.deepEqual(await namesSeenBy(newDesk), []);
  const { details } = await scheduleFor(newDesk, doctor)
    .setHours(hoursFrom(10, 11))
    .catch(error => error);
  assert.equal(details.bookings[0].patientName, null);
});

test('a booking inside the hours stands when the slot length changes, but not the mode', async () => {
  const { patient, schedule, slots } = await makeMorning();
  const { id } = await bookSlot(patient, slots[1]);
  await schedule.setHours(hoursFrom(9, 11, { minutes: 60 }));
  assert.deepEqual(await schedule.freeHours(MONDAY), [10]);
  assert.deepEqual(await idsInTheWay(schedule.setHours(hoursFrom(9, 11, { mode: 'video' }))), [id]);
});

test('leave never cancels a booking that staff have not seen', async () => {
  const { desk, patient, schedule, slots } = await makeMorning();
  await bookSlot(patient, slots[0]);
  const seen = await idsInTheWay(schedule.addLeave(MONDAY));
  const unseen = await bookSlot(patient, await schedule.addSlot(`${MONDAY}T18:00:00+05:30`));

  const cancelling = appointmentIds =>
    schedule.addLeave(MONDAY, { cancel: { appointmentIds, reason } });
  const all = await idsInTheWay(cancelling(seen));
  assert.deepEqual(all, [...seen, unseen.id]);
  assert.equal((await patient.get('/appointments?status=booked')).items.length, 2);

  const { leaves } = await cancelling(all);
  assert.equal((await patient.get('/appointments?status=cancelled')).items.length, 2);
  assert.deepEqual(await schedule.free(MONDAY), []);

  await desk.delete(`${schedule.path}/leaves/${leaves[0].id}`);
  assert.deepEqual(await schedule.freeHours(MONDAY), [9, 9.5, 10, 10.5]);
});

test('leave with impossible or repeated days is refused', async () => {
  const { schedule } = await makeMorning();
  await schedule.addLeave(MONDAY, { lastDate: '2027-01-13' });
  await assert.rejects(schedule.addLeave('2027-01-13'), { code: 'leave_overlaps' });
  await assert.rejects(schedule.addLeave('2027-01-06'), { code: 'bad_leave_dates' });
  await assert.rejects(schedule.addLeave('2027-01-20', { lastDate: '2027-01-19' }), {
    code: 'bad_leave_dates',
  });
  await assert.rejects(schedule.addLeave('2029-01-01'), { code: 'too_far_ahead' });
});

test('leave waits for a slot that is being paid for, and refunds one that was', async () => {
  const { doctor, patient, schedule, slots } = await makeMorning({ mode: 'video' });
  const { id } = await makeTeleconsult(world, { patient, doctor }, { inMinutes: 300 });
  await patient.post('/holds', { slotId: slots[0].id, memberId: patient.memberId, consent: true });
  await assert.rejects(schedule.addLeave(MONDAY), { status: 409, code: 'hold_in_the_way' });

  await schedule.addLeave('2027-01-07', { cancel: { appointmentIds: [id], reason } });
  const { refunds } = await patient.get(`/appointments/${id}`);
  assert.deepEqual(
    refunds.map(({ amountPaise }) => amountPaise),
    [40000]
  );
});

test('a slot that is taken while leave is being saved stops the leave', async () => {
  const { desk, schedule, slots } = await makeMorning();
  const waiting = sql`
    select count(*) from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;

  const { refusal } = await world.database.transaction(async tx => {
    await claimSlot(tx, slots[0].id, world.clock.now());
    const saving = { refusal: schedule.addLeave(MONDAY).catch(error => error) };
    await eventually(() => world.database.value(waiting));
    return saving;
  });
  assert.equal((await refusal).code, 'hold_in_the_way');
  assert.deepEqual((await desk.get(schedule.path)).leaves, []);
});

test('when patients race a change of hours, either they or the change win, never both', async () => {
  for (let round = 0; round < 8; round += 1) {
    const { cityId, schedule, slots } = await makeMorning();
    const patients = await Promise.all(slots.map(() => makePatient(world, { cityId })));
    const book = async (patient, i) => {
      // Each round gives the change a longer head start.
      for (let step = 0; step < round * 2; step += 1) await patient.get('/me');
      return bookSlot(patient, slots[i]);
    };

    const outcomes = await Promise.allSettled([schedule.setHours([]), ...patients.map(book)]);
    const [changed, ...booked] = outcomes.map(({ status }) => status === 'fulfilled');
    assert.deepEqual(
      booked,
      slots.map(() => !changed)
    );
    for (const outcome of outcomes) assert.ok(!(outcome.reason?.status >= 500));
  }
});
