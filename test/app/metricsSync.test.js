import axios from 'axios';

import { MINUTE } from '../../rules/time';
import { sessionEnded, signedIn } from '../../src/api/events';
import { buildStore } from '../../src/buildStore';
import { appStateChanged } from '../../src/reducers/device';
import { metricQueued } from '../../src/reducers/unsentMetrics';
import { selectMetricsOf, selectUnsentMetricCount } from '../../src/selectors/metrics';
import { createTestServices } from './standIns';

jest.mock('axios', () => jest.fn());
jest.useFakeTimers();

const idOf = serial => String(serial).padStart(4, '0');
const metricOf = id => ({ id, memberId: 'self', kind: 'bmi', createdAt: '2027-01-07T03:30:00Z' });
const reply = (data, status = 200) => ({ data, status, headers: { 'x-server-time': Date.now() } });

/** A store with Meera signed in, and a server whose `rows` and `onSave` a test can change. */
const start = async (rows = []) => {
  const server = { rows, onSave: jest.fn(() => reply({}, 503)), pagesRead: 0 };
  axios.mockImplementation(async ({ url, method, params, headers }) => {
    if (url !== '/metrics') return reply({}, 404);
    if (method === 'post') return server.onSave(headers['Idempotency-Key']);

    server.pagesRead += 1;
    const rest = server.rows.filter(({ id }) => !params.after || id < params.after);
    const items = rest.slice(0, params.limit ?? 20);
    const next = rest.length > items.length ? items.at(-1).id : null;
    return reply({ items, next, total: server.rows.length });
  });

  const building = buildStore(createTestServices(), { language: 'en', changeLanguage: () => {} });
  await jest.advanceTimersByTimeAsync(100);
  const { dispatch, getState } = await building;
  const act = action => {
    dispatch(action);
    return jest.advanceTimersByTimeAsync(100);
  };
  const signIn = id => act(signedIn({ token: id, user: { id, role: 'patient', language: 'en' } }));
  await signIn('meera');

  return {
    server,
    act,
    signIn,
    save: key => act(metricQueued({ ...metricOf(key), ownerId: 'meera' })),
    history: () => selectMetricsOf(getState(), 'self'),
    unsentCount: () => selectUnsentMetricCount(getState()),
  };
};

test('a save whose reply is lost is sent again by itself, under the same key', async () => {
  const { server, save, history } = await start();
  await save('key');
  server.rows = [metricOf('0001')];
  server.onSave.mockImplementation(() => reply(server.rows[0], 201));
  await jest.advanceTimersByTimeAsync(5 * MINUTE);

  expect(server.onSave.mock.calls).toEqual([['key'], ['key']]);
  expect(history()).toEqual(server.rows);
});

test('a refused save stays with its reason, and one for a deleted member goes', async () => {
  const { server, save, history } = await start();
  server.onSave.mockImplementation(key => reply({ code: key }, key === 'not_found' ? 404 : 400));
  await save('bad_input');
  await save('not_found');
  expect(history().map(({ problem }) => problem.code)).toEqual(['bad_input']);
});

test('an unsent save waits out a 401 hidden from the next person, and goes at sign-out', async () => {
  const { server, act, signIn, save, unsentCount } = await start();
  await save('key');
  await act(sessionEnded({ expired: true }));
  await signIn('zoya');
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect(unsentCount()).toBe(0);
  expect(server.onSave).toHaveBeenCalledTimes(1);

  await act(sessionEnded({ expired: false }));
  await signIn('meera');
  expect(unsentCount()).toBe(1);

  await act(sessionEnded({ expired: false }));
  await signIn('meera');
  expect(unsentCount()).toBe(0);
});

test('news from another phone takes one page, and an old deletion is still found', async () => {
  const { server, act, history } = await start(
    Array.from({ length: 500 }, (_, i) => metricOf(idOf(500 - i)))
  );
  Object.assign(server, { rows: [metricOf('0501'), ...server.rows], pagesRead: 0 });
  await act(appStateChanged('active'));
  expect(history()).toEqual(server.rows);
  expect(server.pagesRead).toBe(1);

  server.rows = [metricOf('0502'), ...server.rows.filter(({ id }) => id !== '0100')];
  await act(appStateChanged('active'));
  expect(history()).toEqual(server.rows);
});

test('an unsent save goes at a sign-out whose own request meets a 401', async () => {
  const { act, signIn, save, unsentCount } = await start();
  await save('key');
  expect(unsentCount()).toBe(1);

  await act(sessionEnded({ expired: true }));
  await act(sessionEnded({ expired: false }));
  await signIn('meera');
  expect(unsentCount()).toBe(0);
});
