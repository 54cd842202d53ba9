import assert from 'node:assert/strict';
import { test } from 'node:test';

import { aqiBand, cityAround } from '../../rules/weather.js';

test('each AQI band holds both of its ends', () => {
  const bands = ['good', 'satisfactory', 'moderate', 'poor', 'veryPoor', 'severe'];
  assert.deepEqual([0, 51, 101, 201, 301, 401].map(aqiBand), bands);
  assert.deepEqual([50, 100, 200, 300, 400, 500].map(aqiBand), bands);
});

test('a place belongs to the nearest city, or to none if all are far', () => {
  const delhi = { lat: 28.61, lon: 77.21 };
  const gurugram = { lat: 28.46, lon: 77.03 };
  const manesar = { lat: 28.35, lon: 76.94 };
  const agra = { lat: 27.18, lon: 78.01 };
  assert.equal(cityAround(manesar, [delhi, gurugram]), gurugram);
  assert.equal(cityAround(manesar, [delhi]), delhi);
  assert.equal(cityAround(agra, [delhi, gurugram]), undefined);
});
