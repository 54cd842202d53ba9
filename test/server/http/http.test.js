import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readSettings } from '../../../server/settings.js';
import { makePatient } from '../../support/make.js';
import { worldForFile } from '../../support/worldForFile.js';

const world = await worldForFile();

test('a route that declares no roles fails at start', () => {
  assert.throws(() => world.server.get('/open-door', async () => ({})), /declares no roles/);
});

test('every kind of failure has one shape and a request id', async () => {
  const patient = await makePatient(world);
  const json = { 'content-type': 'application/json' };
  const failures = [
    [404, patient.send('GET', '/nowhere')],
    [404, patient.send('PATCH', '/members/not-an-id', { name: 'A' })],
    [400, patient.send('POST', '/members', '{"name":', json)],
    [400, patient.send('POST', '/members', '', json)],
    [413, patient.send('POST', '/members', { name: 'a'.repeat(70_000) })],
    [415, patient.send('POST', '/members', 'name=A', { 'content-type': 'text/plain' })],
  ];
  for (const [expected, reply] of failures) {
    const { status, headers, body } = await reply;
    assert.equal(status, expected);
    assert.ok(headers['x-request-id'] && body.code && body.message);
  }
});

test('errors speak the caller’s language', async () => {
  const asked = world.anyone.post('/auth/otp', { phone: '12' }, { 'accept-language': 'hi-IN' });
  await assert.rejects(asked, { code: 'bad_phone', message: /मोबाइल/ });
});

test('one message names every setting that is missing or wrong', () => {
  const env = { PUBLIC_URL: 'http://kushal.example', SECRET_KEY: 'short', PORT: 'many' };
  const faults =
    /DATABASE_URL is missing.*PUBLIC_URL is wrong.*SECRET_KEY is wrong.*PORT is wrong.*SMS_URL is missing/s;
  assert.throws(() => readSettings(env), faults);
});
