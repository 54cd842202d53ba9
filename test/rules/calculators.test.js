import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { bandOn, BMI_SCALE, scaleFor } from '../../rules/bodyScales.js';
import {
  ACTIVITY_FACTORS,
  calculate,
  INPUT_LIMITS,
  METRIC_KINDS,
} from '../../rules/calculators.js';
import { SEXES } from '../../rules/members.js';

const man = { sex: 'male', age: 30, weightKg: 70, heightCm: 175, neckCm: 38, waistCm: 85 };
const woman = { sex: 'female', heightCm: 160, neckCm: 33, waistCm: 78, hipCm: 98 };

test('each formula gives its worked example', () => {
  const results = METRIC_KINDS.map(kind => calculate(kind, { ...man, activityFactor: 1.55 }));
  assert.deepEqual(results, [22.9, 1648.75, 16.9, 70.46, 2555.56]);
  assert.equal(calculate('bodyfat', woman), 31.3);
  assert.equal(calculate('bmr', { ...man, sex: 'female' }), 1482.75);
  assert.equal(calculate('ideal_weight', woman), 52.38);
});

test('BMI is rounded, then classified', () => {
  const judged = bmi => {
    const value = calculate('bmi', { weightKg: bmi * 4, heightCm: 200 });
    return `${value} ${bandOn(BMI_SCALE, value)}`;
  };
  assert.deepEqual([5, 18.44, 18.45, 24.94, 24.95, 24.96, 29.94, 29.95, 70].map(judged), [
    '5 underweight',
    '18.4 underweight',
    '18.5 normal',
    '24.9 normal',
    '25 overweight',
    '25 overweight',
    '29.9 overweight',
    '30 obese',
    '70 obese',
  ]);
});

test('a child gets a BMI, and no adult category until 18', () => {
  const inputs = { weightKg: 12.5, heightCm: 90 };
  const scaleIfBorn = (dob, relation) =>
    scaleFor({ kind: 'bmi', inputs, createdAt: '2027-01-07' }, { dob, relation });
  assert.equal(calculate('bmi', inputs), 15.4);
  assert.equal(scaleIfBorn('2024-07-07'), undefined);
  assert.equal(scaleIfBorn('2009-01-08'), undefined);
  assert.equal(scaleIfBorn('2009-01-07', 'child'), BMI_SCALE);
  assert.equal(scaleIfBorn(null, 'self'), BMI_SCALE);
  assert.equal(scaleIfBorn(null, 'child'), undefined);
});

test('ideal weight adds nothing at or below five feet', () => {
  assert.equal(calculate('ideal_weight', { sex: 'male', heightCm: 152.4 }), 50);
  assert.equal(calculate('ideal_weight', { sex: 'female', heightCm: 50 }), 45.5);
});

test('measurements that no body has give no number', () => {
  assert.equal(calculate('bodyfat', { ...man, waistCm: 38 }), null);
  assert.equal(calculate('bodyfat', { ...man, waistCm: 50 }), null);
  assert.equal(calculate('bodyfat', { ...woman, waistCm: 33, hipCm: 150 }), null);
  assert.equal(calculate('bodyfat', { ...woman, heightCm: 50, waistCm: 250 }), null);
  assert.equal(calculate('bmr', { sex: 'female', age: 120, weightKg: 2, heightCm: 50 }), null);
});

test('no allowed input gives NaN, infinity, zero or less', () => {
  const measurements = Object.entries(INPUT_LIMITS).map(([name, { min, max }]) => [
    name,
    fc.integer({ min: min * 10, max: max * 10 }).map(tenths => tenths / 10),
  ]);
  const anyInputs = fc.record({
    ...Object.fromEntries(measurements),
    sex: fc.constantFrom(...SEXES),
    activityFactor: fc.constantFrom(...Object.values(ACTIVITY_FACTORS)),
  });
  const isSound = value => value === null || (Number.isFinite(value) && value > 0);

  fc.assert(
    fc.property(anyInputs, inputs => METRIC_KINDS.every(kind => isSound(calculate(kind, inputs)))),
    { seed: 6, numRuns: 5000 }
  );
});
