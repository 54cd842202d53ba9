import { FINAL_CLOSE, SILENCE_LIMIT } from '../../../rules/signalling';
import { SECOND } from '../../../rules/time';
import { CONNECT_TIMEOUT, startCall } from '../../../src/pages/room/call/startCall';
import { createCalls, createStream } from '../standIns/calls';

jest.useFakeTimers();

const pass = ms => jest.advanceTimersByTimeAsync(ms);
const TICKET = { data: { callRoom: 'room-1', joinToken: 'token', iceServers: [] } };

let sockets;
beforeEach(() => {
  sockets = [];
  jest.clearAllTimers();
  global.WebSocket = class {
    static OPEN = 1;
    readyState = 1;
    sent = [];
    constructor(url) {
      sockets.push(Object.assign(this, { url }));
    }
    send = text => this.sent.push(JSON.parse(text));
    close = () => (this.readyState = 3);
  };
});

const begin = async ({ calls = createCalls(), askToJoin = async () => TICKET } = {}) => {
  const [onChange, onEnd] = [jest.fn(), jest.fn()];
  const services = { apiUrl: 'https://kushal.example/api', calls };
  const call = startCall({ services, askToJoin, video: true, makesOffer: true, onChange, onEnd });
  await pass(0);

  const connection = () => calls.createConnection.mock.results.at(-1).value;
  const hear = (peerId, signals = []) =>
    sockets.at(-1).onmessage({ data: JSON.stringify({ peerId, signals }) });
  const become = connectionState =>
    Object.assign(connection(), { connectionState }).emit('connectionstatechange');
  const state = () => onChange.mock.lastCall[0];
  const connect = () => [hear('seat-1'), become('connected')];
  return { call, calls, onEnd, connection, hear, become, connect, state };
};

const expectStopped = stream =>
  expect(stream.getTracks().map(track => track.readyState)).toEqual(['ended', 'ended']);

test('the socket is under the API’s own path, and its address holds no token', async () => {
  await begin();
  sockets[0].onopen();
  expect(sockets[0]).toMatchObject({
    url: 'wss://kushal.example/api/calls/room-1',
    sent: [{ joinToken: 'token' }],
  });
});

test.each([
  ['End', 'hung_up', ({ call }) => call.hangUp()],
  ['leaving the page', undefined, ({ call }) => call.stop()],
  [
    'the other side',
    'left',
    ({ hear }) => hear(null, [{ from: 'seat-1', signal: { isGoodbye: true } }]),
  ],
  ['another phone', 'replaced', () => sockets[0].onclose({ code: FINAL_CLOSE.replaced })],
  ['the room closing', 'over', () => sockets[0].onclose({ code: FINAL_CLOSE.over })],
])('a call ended by %s releases everything', async (way, reason, leave) => {
  const side = await begin();
  side.connect();
  leave(side);

  expectStopped(side.state().stream);
  expect(side.connection().close).toHaveBeenCalledTimes(1);
  expect(side.calls.stopAudio).toHaveBeenCalledTimes(1);
  expect(side.onEnd.mock.lastCall?.[0].reason).toBe(reason);
  await pass(2 * CONNECT_TIMEOUT);
  expect(sockets.map(socket => socket.readyState)).toEqual([3]);
});

test('a camera that is granted after the user has left is released at once', async () => {
  let grant;
  const calls = { ...createCalls(), openMedia: () => new Promise(resolve => (grant = resolve)) };
  const { call } = await begin({ calls });
  call.stop();

  const stream = createStream({ video: true });
  grant({ status: 'ready', stream });
  await pass(0);
  expectStopped(stream);
  expect(calls.startAudio).not.toHaveBeenCalled();
  expect(sockets).toEqual([]);
});

test('waiting has no time limit, and a link that never comes up fails', async () => {
  const { hear, onEnd, state } = await begin();
  const beatFor = async (ms, peerId) => {
    for (let passed = 0; passed < ms; passed += 5 * SECOND) await (hear(peerId), pass(5 * SECOND));
  };
  await beatFor(3 * CONNECT_TIMEOUT, null);
  expect(state().room.phase).toBe('waiting');

  await beatFor(CONNECT_TIMEOUT, 'seat-1');
  expect(onEnd.mock.calls).toEqual([[{ reason: 'failed' }]]);
  expectStopped(state().stream);
});

test('sound goes on while the server is away, and mute is told again afterwards', async () => {
  const askToJoin = jest.fn(async () => TICKET);
  const { call, connect, hear, state } = await begin({ askToJoin });
  connect();

  askToJoin.mockResolvedValue({ error: { status: 503, code: 'unavailable' } });
  sockets[0].onclose({ code: 1012 });
  call.setSwitches({ isMicOn: false });
  await pass(2 * CONNECT_TIMEOUT);
  expect(state().room.phase).toBe('connected');
  expect(state().stream.getAudioTracks()[0].enabled).toBe(false);

  askToJoin.mockResolvedValue(TICKET);
  await pass(SECOND);
  hear('seat-1');
  expect(sockets[1].sent).toContainEqual({
    to: 'seat-1',
    signal: { switches: { isMicOn: false, isCameraOn: true } },
  });
});

test('a room that closed while the line was down ends the call, and keeps its length', async () => {
  const askToJoin = jest.fn(async () => TICKET);
  const { connect, onEnd } = await begin({ askToJoin });
  connect();

  askToJoin.mockResolvedValue({ error: { status: 409, code: 'room_closed' } });
  sockets[0].onclose({ code: 1012 });
  await pass(SECOND);
  expect(onEnd.mock.calls).toEqual([[{ reason: 'over', seconds: 1 }]]);
});

test('a lost link or a silent line leads to joining again', async () => {
  const { connect, become, state } = await begin();
  connect();
  become('disconnected');
  expect(state().room.phase).toBe('connecting');
  await pass(4 * SECOND);
  expect(sockets).toHaveLength(2);

  connect();
  await pass(SILENCE_LIMIT + SECOND);
  expect(sockets).toHaveLength(3);
});
