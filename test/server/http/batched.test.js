import assert from 'node:assert/strict';
import { test } from 'node:test';

import { batched } from '../../../server/database/batched.js';
import { sql } from '../../../server/database/sql.js';
import { worldForFile } from '../../support/worldForFile.js';

const { database } = await worldForFile();

const listDaysBefore = batched(
  { date: 'date', count: 'int' },
  ({ date, count }) => sql`select ${date} - n as day from generate_series(1, ${count}) n order by 1`
);
const daysBefore = async (date, count) =>
  (await listDaysBefore(database, { date, count })).map(({ day }) => day);

test('calls that arrive together share one query, and each gets its own rows in order', async t => {
  const { mock } = t.mock.method(database, 'all');
  const calls = [
    daysBefore('2027-01-10', 2),
    daysBefore('2027-02-10', 0),
    daysBefore('2027-03-10', 1),
  ];

  assert.deepEqual(await Promise.all(calls), [['2027-01-08', '2027-01-09'], [], ['2027-03-09']]);
  assert.equal(mock.callCount(), 1);
});

test('a bad value fails only the call that brought it', async () => {
  const [bad, good] = await Promise.allSettled([
    daysBefore('0000-01-01', 1),
    daysBefore('2027-01-10', 1),
  ]);

  assert.equal(bad.reason.code, '22008');
  assert.deepEqual(good.value, ['2027-01-09']);
});
