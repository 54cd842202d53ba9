import { HEARTBEAT, SIGNAL_LIMITS, SILENCE_LIMIT } from '../../rules/signalling.js';
import { takeSeat } from '../operations/teleconsults/joinCall.js';
import { leaveSeat, newsFor, sendSignal } from '../operations/teleconsults/seats.js';
import { touchSeat } from '../queries/calls.js';
import { CLOSE } from './closeCodes.js';
import { readJoinToken, readSignal } from './readMessage.js';

/** Serves one side's signalling socket, from its join token until it closes. */
export const attendSocket = (context, socket, callRoom) => {
  const { database, clock, log } = context;
  let seat = null;
  let messagesThisBeat = 0;
  let work = Promise.resolve();

  // One step at a time, so that signals keep their order.
  const inTurn = step => {
    work = work.then(step).catch(error => {
      log.error({ err: error }, 'Signalling failed');
      socket.close(CLOSE.tryAgain);
    });
    return work;
  };
  const whileOpen = step => inTurn(() => socket.readyState === socket.OPEN && seat && step());

  const tellNews = async () => {
    const { ending, ...news } = await newsFor(context, seat);
    if (ending) socket.close(CLOSE[ending]);
    else socket.send(JSON.stringify(news));
  };

  const join = async data => {
    const joinToken = readJoinToken(data);
    seat = joinToken && (await takeSeat(context, { callRoom, joinToken }));
    return seat ? tellNews() : socket.close(CLOSE.refused);
  };

  const relay = data => {
    const message = readSignal(data);
    return message ? sendSignal(context, seat, message) : socket.close(CLOSE.badMessage);
  };

  // Only a seated socket's pongs count, so one that never joins is dropped too.
  const silence = setTimeout(() => socket.terminate(), SILENCE_LIMIT);
  socket.on('pong', () => seat && silence.refresh());

  const heartbeat = setInterval(() => {
    messagesThisBeat = 0;
    socket.ping();
    whileOpen(() => touchSeat(database, seat.id, clock.now()).then(tellNews));
  }, HEARTBEAT);

  socket.on('message', data => {
    messagesThisBeat += 1;
    if (messagesThisBeat > SIGNAL_LIMITS.aBeat) socket.close(CLOSE.tooMany);
    if (socket.readyState === socket.OPEN) inTurn(() => (seat ? relay(data) : join(data)));
  });

  const finished = new Promise(resolve => socket.once('close', resolve)).then(() => {
    clearTimeout(silence);
    clearInterval(heartbeat);
    return inTurn(() => seat && leaveSeat(context, seat));
  });

  return {
    socket,
    finished,
    isIn: appointmentId => seat?.appointmentId === appointmentId,
    wake: () => whileOpen(tellNews),
  };
};
