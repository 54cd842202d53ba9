import assert from 'node:assert/strict';
import { test } from 'node:test';

import { after, before, DAY } from '../../../rules/time.js';
import { makePatient } from '../../support/make.js';
import { worldForFile } from '../../support/worldForFile.js';

const world = await worldForFile();
const man = { sex: 'male', age: 30, weightKg: 70, heightCm: 175, neckCm: 38, waistCm: 85 };

const save = (patient, fields, headers) =>
  patient.post(
    '/metrics',
    { memberId: patient.memberId, kind: 'bmi', inputs: man, ...fields },
    headers
  );

test('the server works out the value, and keeps only the formula’s inputs', async () => {
  const patient = await makePatient(world);
  const { value, inputs } = await save(patient, { value: 1 });
  assert.deepEqual({ value, inputs }, { value: 22.9, inputs: { weightKg: 70, heightCm: 175 } });
  assert.equal((await save(patient, { kind: 'bodyfat' })).value, 16.9);
});

test('missing, out-of-range and impossible measurements are refused, and say why', async () => {
  const patient = await makePatient(world);
  const refuses = (kind, changes, message) =>
    assert.rejects(save(patient, { kind, inputs: { ...man, ...changes } }), {
      status: 400,
      message,
    });

  await refuses('bodyfat', { waistCm: 38 }, /Check your measurements/);
  await refuses('bodyfat', { sex: 'female' }, /needs hipCm/);
  await refuses('calories', {}, /needs activityFactor/);
  await refuses('calories', { activityFactor: 1.5 }, /activityFactor/);
  await refuses('bmi', { heightCm: 250.1 }, /heightCm/);
  await refuses('bmi', { weightKg: '70' }, /weightKg/);
  await refuses('bmr', { age: 1 }, /age/);
  assert.equal((await patient.get('/metrics')).total, 0);
});

test('a save sent late and twice is kept once, at its own time unless that cannot be', async () => {
  const patient = await makePatient(world);
  const now = world.clock.now();
  const createdAt = before(now, DAY).toISOString();
  const send = () => save(patient, { createdAt }, { 'idempotency-key': 'one' });

  const [first, second] = await Promise.all([send(), send()]);
  assert.deepEqual(second, first);
  assert.deepEqual((await patient.get('/metrics')).items, [{ ...first, createdAt }]);
  for (const wrong of [after(now, DAY), new Date(0)]) {
    assert.equal((await save(patient, { createdAt: wrong })).createdAt, now.toISOString());
  }
});

test('history is filtered and paged, and goes with its entry or its member', async () => {
  const patient = await makePatient(world);
  const diya = await patient.post('/members', { name: 'Diya', relation: 'child' });
  const bmi = await save(patient);
  const bmr = await save(patient, { kind: 'bmr' });
  const hers = await save(patient, { memberId: diya.id });
  const list = async query => (await patient.get(`/metrics?${query}`)).items;

  const { items, next, total } = await patient.get('/metrics?limit=2');
  assert.deepEqual({ items, total }, { items: [hers, bmr], total: 3 });
  assert.deepEqual(await list(`after=${next}`), [bmi]);
  assert.deepEqual(await list(`memberId=${patient.memberId}&kind=bmi`), [bmi]);

  await patient.delete(`/metrics/${bmi.id}`);
  await patient.delete(`/members/${diya.id}`);
  assert.deepEqual(await list(''), [bmr]);
});
