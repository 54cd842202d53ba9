/**
 * Every route against every role. Each file in rules/ lists routes as `{ route, roles, request? }`.
 * `request(cast, role, world)` sets up a call that must succeed for `cast[role]`, and gives
 * `{ params?, query?, body?, headers?, as?, owned?, lists? }`:
 *   as      another caller than `cast[role]`, such as `cast.chemist`
 *   owned   the call names the caller's own row, so a stranger of the same role must get 404
 *   lists   an id that the caller's answer holds and a stranger's does not
 */
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ROLES } from '../../../rules/accounts.js';
import { loadFolder } from '../../../server/loadFolder.js';
import { worldForFile } from '../../support/worldForFile.js';
import { call, makeCast } from './cast.js';

const rules = await loadFolder(new URL('rules/', import.meta.url), 'rules');
const world = await worldForFile();

const checkAllowed = async ({ route, request }, role) => {
  const cast = await makeCast(world);
  const {
    as: caller = cast[role],
    owned,
    lists,
    ...parts
  } = (await request?.(cast, role, world)) ?? {};

  if (owned || lists) {
    const part = Object.keys(cast).find(name => cast[name] === caller) ?? role;
    const { status, body } = await call((await makeCast(world))[part], route, parts);
    assert.equal(status, owned ? 404 : 200, `another ${part}`);
    if (lists) assert.ok(!JSON.stringify(body).includes(lists), `another ${part} sees it`);
  }

  const { status, body } = await call(caller, route, parts);
  assert.ok(status < 300, `${role} got ${status} ${body.code}`);
  if (lists) assert.ok(JSON.stringify(body).includes(lists), `${role} does not see it`);
};

test('every route has an access rule', async () => {
  const { paths } = await world.anyone.get('/openapi.json');
  const served = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(method => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`)
  );
  assert.deepEqual([...new Set(rules.map(({ route }) => route))].sort(), served.sort());
});

for (const rule of rules) {
  test(`${rule.route} is for ${rule.roles}`, async () => {
    const { status } = await call(world.anyone, rule.route);
    if (rule.roles === 'anyone') return assert.notEqual(status, 401);
    assert.equal(status, 401);

    const cast = await makeCast(world);
    for (const role of ROLES) {
      if (rule.roles.includes(role)) await checkAllowed(rule, role);
      else assert.equal((await call(cast[role], rule.route)).status, 403, role);
    }
  });
}
