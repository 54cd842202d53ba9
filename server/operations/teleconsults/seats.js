import { SILENCE_LIMIT } from '../../../rules/signalling.js';
import { roomState } from '../../../rules/teleconsults.js';
import { before } from '../../../rules/time.js';
import { deleteSeat, findRoom, insertSignal, ringRoom, takeSignals } from '../../queries/calls.js';
import { findHolder } from './joinCall.js';

/** `{ peerId, signals }`, or `{ ending }` with the reason why the seat is no longer good. */
export const newsFor = async ({ database, clock }, seat) => {
  // Signals first, so that the room as read already holds whoever sent them.
  const signals = await takeSignals(database, seat.id);
  const room = await findRoom(database, seat, before(clock.now(), SILENCE_LIMIT));

  if (roomState(room, clock.now()) !== 'open') return { ending: 'over' };
  if (room.seatId !== seat.id) return { ending: 'replaced' };
  if (!(await findHolder(database, seat))) return { ending: 'refused' };
  return {
    peerId: room.peerId,
    signals: signals.map(({ fromSeat, body }) => ({ from: fromSeat, signal: JSON.parse(body) })),
  };
};

/** A session description can outgrow NOTIFY's 8,000 bytes, so it travels as a row. */
export const sendSignal = async ({ database }, seat, { to, signal }) => {
  await insertSignal(database, { from: seat.id, to, body: JSON.stringify(signal) });
  await ringRoom(database, seat.appointmentId);
};

export const leaveSeat = async ({ database }, seat) => {
  await deleteSeat(database, seat.id);
  await ringRoom(database, seat.appointmentId);
};
