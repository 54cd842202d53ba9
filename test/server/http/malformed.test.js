/**
 * Takes each route's valid request from its access rule, so that it reaches the route's own code,
 * and spoils in turn every field that the OpenAPI document names.
 */
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { loadFolder } from '../../../server/loadFolder.js';
import { worldForFile } from '../../support/worldForFile.js';
import { call, makeCast } from '../access/cast.js';
import { spoiledRequests } from './spoiledRequests.js';

const UNLIMITED = '1000000';
const world = await worldForFile({
  env: {
    ACCOUNT_REQUESTS_A_MINUTE: UNLIMITED,
    ADDRESS_REQUESTS_A_MINUTE: UNLIMITED,
    LOG_LEVEL: 'error',
  },
});
const rules = await loadFolder(new URL('../access/rules/', import.meta.url), 'rules');
const { paths } = await world.anyone.get('/openapi.json');

// Each route has a cast of its own, so several can wait for the database at once.
describe('malformed input', { concurrency: 5 }, () => {
  for (const [path, methods] of Object.entries(paths)) {
    for (const [method, operation] of Object.entries(methods)) {
      const route = `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`;

      test(`${route} answers without a fault of its own`, async () => {
        const { roles, request } = rules.find(rule => rule.route === route);
        const [role] = [roles].flat();
        const cast = await makeCast(world);
        const { as: caller = cast[role] ?? world.anyone, ...valid } =
          (await request?.(cast, role, world)) ?? {};

        const faults = [];
        for await (const [change, parts] of spoiledRequests(method, operation, valid)) {
          const { status, message } = await call(caller, route, parts).catch(error => error);
          if (!(status < 500)) faults.push(`${change.slice(0, 100)}: ${status ?? message}`);
        }
        assert.deepEqual(faults, []);
      });
    }
  }
});
