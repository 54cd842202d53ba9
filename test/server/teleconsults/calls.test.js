import assert from 'node:assert/strict';
import { after as afterAll, test } from 'node:test';

import { SIGNAL_LIMITS } from '../../../rules/signalling.js';
import { after, before, MINUTE, SECOND } from '../../../rules/time.js';
import { CLOSE } from '../../../server/calls/closeCodes.js';
import { createServer } from '../../../server/createServer.js';
import { sql } from '../../../server/database/sql.js';
import { iceServersFor } from '../../../server/operations/teleconsults/iceServers.js';
import { createWorld } from '../../support/createWorld.js';
import { dialRoom, joinRoom } from '../../support/dialRoom.js';
import { eventually } from '../../support/eventually.js';
import { makeTeleconsult, makeTelePair } from '../../support/makeTeleconsults.js';

const world = await createWorld();
const { clock, database } = world;

/** Each has a switchboard of its own, so only PostgreSQL joins them. */
const startServer = async () => {
  const server = await createServer({ ...world.server.context, logStream: { write: () => {} } });
  await server.listen({ host: '127.0.0.1', port: 0 });
  return server;
};
const [east, west] = [await startServer(), await startServer()];
afterAll(() => Promise.all([east.close(), west.close()]).then(world.close));

const setUp = async options => {
  const pair = await makeTelePair(world);
  const appointment = await makeTeleconsult(world, pair, options);
  const path = `/appointments/${appointment.id}`;
  return {
    appointment,
    patient: pair.patient,
    doctor: pair.doctor.user,
    ticketFor: user => user.post(`${path}/call`),
    move: status => pair.doctor.user.post(`${path}/status`, { status, reason: 'Called away' }),
  };
};

const setUpCall = async (patientsServer = east) => {
  const call = await setUp();
  const hers = await joinRoom(patientsServer, call.patient, call.appointment);
  const his = await joinRoom(west, call.doctor, call.appointment);
  await hers.until(({ peerId }) => peerId);
  return { ...call, hers, his };
};

const assertRefused = async ticket => {
  const line = await dialRoom(east, ticket);
  assert.deepEqual([await line.closed, line.peerId], [CLOSE.refused, undefined]);
};

test('signals cross between servers in order, also those too large for NOTIFY', async () => {
  const { hers, his } = await setUpCall();
  const sent = [{ sdp: 'a=é\r\n'.repeat(6000) }, ...Array.from({ length: 30 }, (_, n) => ({ n }))];
  sent.forEach(signal => his.say(signal));
  hers.say({ sdp: 'answer' });

  await hers.until(({ signals }) => signals.length === sent.length);
  await his.until(({ signals }) => signals.length === 1);
  assert.deepEqual([hers.signals, his.signals], [sent, [{ sdp: 'answer' }]]);
  assert.equal(await database.value(sql`select count(*) from call_signals`), 0);
});

test('a token is given, and is good, from 10 minutes before the slot until 60 after', async () => {
  const { appointment, patient, ticketFor } = await setUp({ inMinutes: 15 });
  const [opens, closes] = [
    before(appointment.start, 10 * MINUTE),
    after(appointment.start, 60 * MINUTE),
  ];
  clock.set(opens);
  const ticket = await ticketFor(patient);
  assert.equal(ticket.callRoom, appointment.callRoom);

  for (const [instant, code] of [
    [before(opens, SECOND), 'room_not_open'],
    [after(closes, SECOND), 'room_closed'],
  ]) {
    clock.set(instant);
    await assert.rejects(ticketFor(patient), { status: 409, code });
    await assertRefused(ticket);
  }
  clock.set(closes);
  await (await dialRoom(east, ticket)).until(({ peerId }) => peerId === null);
});

test('a stranger, another doctor, another room’s token and a forged one are refused', async () => {
  const [own, other] = [await setUp(), await setUp()];
  await assert.rejects(own.ticketFor(other.patient), { status: 404 });
  await assert.rejects(own.ticketFor(other.doctor), { status: 404 });

  const { callRoom, joinToken } = await own.ticketFor(own.patient);
  const elsewhere = (await other.ticketFor(other.patient)).joinToken;
  const forged = `${joinToken.split('.')[0]}.${elsewhere.split('.')[1]}`;
  for (const token of [elsewhere, forged, '', 7])
    await assertRefused({ callRoom, joinToken: token });
});

for (const [cause, code, bringAbout] of [
  ['cancelling', CLOSE.over, ({ move }) => move('cancelled')],
  ['the room closing', CLOSE.over, () => clock.advance(66 * MINUTE)],
  ['signing out', CLOSE.refused, ({ patient }) => patient.delete('/auth/session')],
]) {
  test(`${cause} ends a call and spoils its token`, async () => {
    const call = await setUpCall();
    const ticket = await call.ticketFor(call.patient);
    await bringAbout(call);
    call.his.say({ n: 1 });

    assert.deepEqual([await call.hers.closed, call.hers.signals], [code, []]);
    await assertRefused(ticket);
    await assert.rejects(call.ticketFor(call.patient));
  });
}

test('a third connection takes a seat over, and never listens beside it', async () => {
  const { hers, his, patient, appointment } = await setUpCall();
  const firstSeat = his.peerId;
  const newer = await joinRoom(west, patient, appointment);
  assert.equal(await hers.closed, CLOSE.replaced);

  await his.until(({ peerId }) => peerId !== firstSeat);
  his.say({ for: 'the first' }, firstSeat);
  his.say({ for: 'the newer' });
  await newer.until(({ signals }) => signals.length > 0);
  assert.deepEqual([hers.signals, newer.signals], [[], [{ for: 'the newer' }]]);
});

test('a signal cannot be sent into another room', async () => {
  const [own, other] = [await setUpCall(), await setUpCall()];
  other.his.say({ from: 'outside' }, own.his.peerId);
  other.his.say({ n: 1 });
  await other.hers.until(({ signals }) => signals.length > 0);
  own.his.say({ from: 'inside' });
  await own.hers.until(({ signals }) => signals.length > 0);
  assert.deepEqual(own.hers.signals, [{ from: 'inside' }]);
});

test('a message that is too large or unreadable, or too many, close the socket', async () => {
  const { patient, appointment } = await setUp();
  const anySeat = appointment.id;
  for (const [code, misbehave] of [
    [1009, line => line.say({ sdp: 'x'.repeat(SIGNAL_LIMITS.bytes) }, anySeat)],
    [CLOSE.badMessage, line => line.socket.send('hello')],
    [
      CLOSE.tooMany,
      line => Array.from({ length: SIGNAL_LIMITS.aBeat }, () => line.say({}, anySeat)),
    ],
  ]) {
    const line = await joinRoom(east, patient, appointment);
    misbehave(line);
    assert.equal(await line.closed, code);
  }
});

test('the doctor sees who is waiting, and joining is what allows completing', async () => {
  const { patient, doctor, appointment, ticketFor, move } = await setUp();
  const waiting = async () =>
    (await doctor.get('/waiting-patients')).items.map(each => each.appointmentId);
  await move('confirmed');
  await ticketFor(doctor);
  await assert.rejects(move('completed'), { code: 'doctor_not_joined' });

  const hers = await joinRoom(east, patient, appointment);
  assert.deepEqual(await waiting(), [appointment.id]);
  assert.deepEqual((await (await setUp()).doctor.get('/waiting-patients')).items, []);

  const his = await joinRoom(west, doctor, appointment);
  hers.socket.close();
  await his.until(({ peerId }) => peerId === null);
  assert.deepEqual(await waiting(), []);

  clock.advance(70 * MINUTE);
  await world.runJobs();
  await assert.rejects(move('no_show'), { code: 'patient_joined' });
  assert.equal((await move('completed')).status, 'completed');
});

test('a doctor’s first join confirms, and calls in the patient only if she is not there', async () => {
  const callsTo = async ({ patient }) =>
    (await patient.get('/notices')).items.filter(({ kind }) => kind === 'call_ready').length;
  const alone = await setUp();
  await joinRoom(east, alone.doctor, alone.appointment);
  await joinRoom(west, alone.doctor, alone.appointment);

  const { events } = await alone.patient.get(`/appointments/${alone.appointment.id}`);
  assert.deepEqual(
    events.map(({ status }) => status),
    ['booked', 'confirmed']
  );
  assert.deepEqual([await callsTo(alone), await callsTo(await setUpCall())], [1, 0]);
});

test('no signal is lost when the listening connections are cut, and they come back', async () => {
  const listeners = sql`from pg_stat_activity where datname = current_database() and query like 'listen %'`;
  const { hers, his } = await setUpCall();
  const cut = await database.value(
    sql`select array_agg(pid) filter (where pg_terminate_backend(pid)) ${listeners}`
  );
  assert.equal(cut.length, 2);

  his.say({ n: 1 });
  await hers.until(({ signals }) => signals.length === 1);
  await eventually(() =>
    database.value(sql`select count(*) = 2 ${listeners} and pid <> all(${cut})`)
  );
});

test('a server that shuts down frees its seats and tells its callers to join again', async () => {
  const leaving = await startServer();
  const { hers, his } = await setUpCall(leaving);
  await leaving.close();
  assert.equal(await hers.closed, CLOSE.restarting);
  await his.until(({ peerId }) => peerId === null);
});

test('a relay credential is coturn’s HMAC of its expiry and name', () => {
  const settings = { turnUrls: ['turn:turn.example'], turnSecret: 'made-up-turn-secret' };
  const holder = { name: 'patient', expiresAt: new Date(1800000000 * SECOND) };
  assert.deepEqual(iceServersFor(settings, holder), [
    {
      urls: settings.turnUrls,
      username: '1800000000:patient',
      credential: 'i2szZ3KNIl4GohjiMxffBJMpPko=',
    },
  ]);
  assert.deepEqual(iceServersFor({ turnUrls: [] }, holder), []);
});
