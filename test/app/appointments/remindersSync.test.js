import axios from 'axios';

import { sessionEnded, signedIn } from '../../../src/api/events';
import { buildStore } from '../../../src/buildStore';
import { createI18n } from '../../../src/localization/createI18n';
import { appStateChanged } from '../../../src/reducers/device';
import { createTestServices } from '../standIns';

const DAY_BEFORE = { id: 'day', appointmentId: 'visit', sendAt: '2027-01-08T05:00:00.000Z' };
const HOUR_BEFORE = { id: 'hour', appointmentId: 'visit', sendAt: '2027-01-09T04:00:00.000Z' };
const MEERA = { id: 'meera', role: 'patient', language: 'en', cityId: 'blr', cityPicked: true };

/** The server's unsent reminders, or null while it is failing. It answers nothing else. */
let unsent;

axios.interceptors.request.use(config => ({
  ...config,
  adapter: async ({ url }) => ({
    status: url === '/reminders' && unsent ? 200 : 503,
    headers: { 'x-server-time': Date.now() },
    data: { items: unsent },
  }),
}));
jest.useFakeTimers();

const settle = () => jest.advanceTimersByTimeAsync(500);
const heldBy = ({ push }) => [...push.pending.values()].map(({ sendAt }) => sendAt);

/** Starts the app, and gives a function that dispatches an action and waits for its effects. */
const start = async services => {
  const [store] = await Promise.all([
    buildStore(services, createI18n({ language: 'en' })),
    settle(),
  ]);
  return action => Promise.all([store.dispatch(action), settle()]);
};

const signedInPhone = async reminders => {
  unsent = reminders;
  const services = createTestServices();
  const send = await start(services);
  await send(signedIn({ token: 'token', user: MEERA }));
  return { services, send };
};

test('a visit cancelled on another phone loses its reminders on returning to this one', async () => {
  const { services, send } = await signedInPhone([DAY_BEFORE, HOUR_BEFORE]);
  expect(heldBy(services)).toEqual([DAY_BEFORE.sendAt, HOUR_BEFORE.sendAt]);

  unsent = [];
  await send(appStateChanged('active'));
  expect(heldBy(services)).toEqual([]);
});

test('after a restart only what changed is cancelled or scheduled', async () => {
  const { services } = await signedInPhone([DAY_BEFORE, HOUR_BEFORE]);
  const later = { id: 'later', appointmentId: 'test', sendAt: '2027-01-12T04:00:00.000Z' };
  unsent = [HOUR_BEFORE, later];
  await start(services);

  expect(heldBy(services)).toEqual([HOUR_BEFORE.sendAt, later.sendAt]);
  expect(services.push.schedule).toHaveBeenCalledTimes(3);
});

test('reminders outlast a failing server, but not a sign-out', async () => {
  const { services, send } = await signedInPhone([HOUR_BEFORE]);
  unsent = null;
  await send(appStateChanged('active'));
  expect(heldBy(services)).toEqual([HOUR_BEFORE.sendAt]);

  await send(sessionEnded({ expired: false }));
  expect(heldBy(services)).toEqual([]);
});

test('permission is asked for only when there is a reminder, and not again once refused', async () => {
  const { services, send } = await signedInPhone([]);
  expect(services.push.register).not.toHaveBeenCalled();

  services.push.register.mockResolvedValue(false);
  unsent = [HOUR_BEFORE];
  await send(appStateChanged('active'));
  await send(appStateChanged('active'));
  expect(services.push.register).toHaveBeenCalledTimes(1);
  expect(heldBy(services)).toEqual([]);
});
