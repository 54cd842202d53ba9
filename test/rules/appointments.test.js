import assert from 'node:assert/strict';
import { test } from 'node:test';

import { APPOINTMENT_STATUSES, refusalOfMove } from '../../rules/appointments.js';
import { after, MINUTE } from '../../rules/time.js';

const start = new Date('2027-01-07T10:00+05:30');
const call = { kind: 'tele', status: 'confirmed', start, createdAt: start };
const refusal = (fields, status, role, minutesIn = 5) =>
  refusalOfMove({ ...call, ...fields }, status, role, after(start, minutesIn * MINUTE));

test('a teleconsult is completed only once the doctor has joined', () => {
  assert.equal(refusal({}, 'completed', 'doctor'), 'doctor_not_joined');
  assert.equal(refusal({ doctorJoinedAt: start }, 'completed', 'doctor'), undefined);
});

test('a teleconsult is a no-show only if the doctor came and the patient did not', () => {
  const joined = { doctorJoinedAt: start };
  assert.equal(refusal({}, 'no_show', 'doctor'), 'doctor_not_joined');
  assert.equal(
    refusal({ ...joined, patientJoinedAt: start }, 'no_show', 'doctor'),
    'patient_joined'
  );
  assert.equal(refusal(joined, 'no_show', 'doctor'), undefined);
});

test('"Available now" can be cancelled after ten minutes without the doctor', () => {
  const instant = { instant: true };
  assert.equal(refusal(instant, 'cancelled', 'patient', 9.9), 'doctor_on_the_way');
  assert.equal(refusal(instant, 'cancelled', 'patient', 10), undefined);
  assert.equal(
    refusal({ ...instant, doctorJoinedAt: start }, 'cancelled', 'patient', 10),
    'consultation_begun'
  );
});

test('nobody moves an appointment that has ended', () => {
  for (const status of ['completed', 'cancelled', 'no_show']) {
    for (const next of APPOINTMENT_STATUSES) {
      assert.equal(
        refusal({ status, doctorJoinedAt: start }, next, 'doctor'),
        'appointment_moved_on'
      );
    }
  }
});
