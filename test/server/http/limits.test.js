import assert from 'node:assert/strict';
import { test } from 'node:test';

import { makePatient } from '../../support/make.js';
import { worldForFile } from '../../support/worldForFile.js';

const PROXY = '192.0.2.1';
const world = await worldForFile({
  env: {
    ACCOUNT_REQUESTS_A_MINUTE: '300',
    ADDRESS_REQUESTS_A_MINUTE: '1000',
    TRUSTED_PROXIES: PROXY,
  },
});

const times = (length, work) => Promise.all(Array.from({ length }, (_, i) => work(i)));

const statusFrom = async (remoteAddress, forwardedFor, headers) => {
  const request = {
    url: '/me',
    remoteAddress,
    headers: { 'x-forwarded-for': forwardedFor, ...headers },
  };
  return (await world.server.inject(request)).statusCode;
};

test('an account past its rate is told how long to wait, and others carry on', async () => {
  const [eager, other] = [await makePatient(world), await makePatient(world)];
  await times(300, () => eager.get('/cities'));

  const { status, body, headers } = await eager.send('GET', '/cities');
  assert.deepEqual([status, body.code], [429, 'too_many_requests']);
  assert.ok(headers['retry-after'] >= 1 && headers['retry-after'] <= 60);
  assert.equal((await other.get('/me')).id, other.id);
});

test('signed-out requests count by address, which only a configured proxy may vouch for', async () => {
  const statuses = await times(1000, i => statusFrom('198.51.100.7', `203.0.113.${i % 250}`));
  assert.deepEqual([...new Set(statuses)], [401]);

  assert.equal(await statusFrom('198.51.100.7', '203.0.113.251'), 429);
  assert.equal(await statusFrom(PROXY, '198.51.100.7'), 429);
  assert.equal(await statusFrom(PROXY, '198.51.100.8'), 401);

  const { token } = await makePatient(world);
  assert.equal(await statusFrom(PROXY, '198.51.100.7', { authorization: `Bearer ${token}` }), 200);
});

test('a body, a nesting, a text or a page past its limit is refused with the cause', async () => {
  const patient = await makePatient(world);
  const member = { name: 'Diya', relation: 'child' };
  const nested = JSON.parse('['.repeat(8) + ']'.repeat(8));

  await assert.rejects(patient.post('/members', { ...member, note: 'x'.repeat(65_536) }), {
    status: 413,
  });
  await assert.rejects(patient.post('/members', { ...member, nested }), /nested more than 8 deep/);
  await assert.rejects(patient.post('/members', { ...member, name: 'x'.repeat(101) }), /name.*100/);
  await assert.rejects(patient.get('/orders?limit=201'), /limit.*200/);
});

test('answers and refusals alike carry the security headers', async () => {
  for (const path of ['/health', '/me', '/no-such-route']) {
    const { headers } = await world.anyone.send('GET', path);
    assert.equal(headers['x-content-type-options'], 'nosniff');
    assert.match(headers['content-security-policy'], /default-src 'none'/);
    assert.match(headers['strict-transport-security'], /max-age=\d+/);
  }
});
