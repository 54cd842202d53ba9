import assert from 'node:assert/strict';
import { test } from 'node:test';

import { loadDemo } from '../../../dev/demo/loadDemo.js';
import { TEST_LOGINS } from '../../../dev/demo/testLogins.js';
import { choosePorts } from '../../../dev/server/ports.js';
import { DAY, HOUR } from '../../../rules/time.js';
import { signedInAs } from '../../support/admin.js';
import { freePort } from '../../support/freePort.js';
import { worldForFile } from '../../support/worldForFile.js';

const world = await worldForFile({ env: { LOG_LEVEL: 'warn' } });

const LISTS = [
  ['patient', '/records'],
  ['patient', '/wallet'],
  ['patient', '/appointments?when=upcoming'],
  ['pharmacy', '/orders'],
  ['hospital', '/appointments?when=upcoming'],
  ['lab', '/appointments?when=upcoming'],
  ['doctor', '/appointments?when=upcoming&kind=tele'],
  ['doctor', '/shares'],
  ['concierge', '/concierge-tasks'],
];

const itemsOf = async ([login, path]) =>
  (await (await signedInAs(world, TEST_LOGINS[login].phone)).get(path)).items;

const assertFresh = async () => {
  for (const list of LISTS) assert.notEqual((await itemsOf(list)).length, 0, list.join(' '));
  assert.ok((await itemsOf(['patient', '/orders/repeats']))[0].refillDue);
  assert.equal((await itemsOf(['pharmacy', '/orders']))[0].status, 'placed');
  const orders = await itemsOf(['patient', '/orders']);
  assert.equal(orders.filter(({ status }) => status === 'out_for_delivery').length, 1);
  assert.deepEqual(world.logLines, []);
};

test('the demo gives every test login something to do, and loading it again adds nothing', async () => {
  await loadDemo(world);
  await assertFresh();

  const before = await Promise.all(LISTS.map(itemsOf));
  await loadDemo(world);
  assert.deepEqual(await Promise.all(LISTS.map(itemsOf)), before);
});

test('the demo is fresh again on a start months later', async () => {
  world.clock.advance(80 * DAY + 13 * HOUR);
  await loadDemo(world);
  await assertFresh();
});

test('a taken port is named by its setting', async () => {
  const [taken, free] = [new URL(world.processor.apiUrl).port, await freePort()];
  await assert.rejects(choosePorts({ PORT: taken }), /cannot use PORT/);
  await assert.rejects(choosePorts({ PORT: free, PREVIEW_PORT: taken }), /cannot use PREVIEW_PORT/);
});
