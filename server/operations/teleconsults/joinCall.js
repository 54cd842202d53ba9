import { found, Problem } from '../../../rules/Problem.js';
import { roomClosesAt, roomState } from '../../../rules/teleconsults.js';
import {
  deleteSeatOf,
  findAppointmentToJoin,
  insertSeat,
  recordJoin,
  ringRoom,
} from '../../queries/calls.js';
import { findCaller } from '../../queries/sessions.js';
import { openClaims, sealClaims } from '../../secrets.js';
import { lockAppointment } from '../appointments/moveAppointment.js';
import { announceDoctor } from './announceDoctor.js';
import { iceServersFor } from './iceServers.js';

const PURPOSE = 'join token';
const REFUSALS = { early: 'room_not_open', closed: 'room_closed' };

/** A join token is tied to the session that asked for it, so signing out ends it too. */
export const findHolder = (db, { session }) => findCaller(db, session);

/** What the appointment's patient or doctor needs to join its call, while the room is open. */
export const issueJoinToken = async ({ database, clock, settings }, caller, appointmentId) => {
  const appointment = found(await findAppointmentToJoin(database, caller, appointmentId));
  const refusal = REFUSALS[roomState(appointment, clock.now())];
  if (refusal) throw new Problem(refusal);

  const { callRoom } = appointment;
  const { role, tokenHash: session } = caller;
  return {
    callRoom,
    joinToken: sealClaims(settings, PURPOSE, { callRoom, appointmentId, role, session }),
    iceServers: iceServersFor(settings, {
      name: `${callRoom}-${role}`,
      expiresAt: roomClosesAt(appointment),
    }),
  };
};

/** Gives the token's holder their role's seat, in place of any earlier connection; or null. */
export const takeSeat = async ({ database, clock, settings }, { callRoom, joinToken }) => {
  const claims = openClaims(settings, PURPOSE, joinToken);
  if (claims?.callRoom !== callRoom) return null;

  const { appointmentId, role } = claims;
  return database.transaction(async tx => {
    const appointment = await lockAppointment(tx, appointmentId);
    const holder = await findHolder(tx, claims);
    const at = clock.now();
    if (roomState(appointment, at) !== 'open' || !holder) return null;

    await deleteSeatOf(tx, claims);
    const id = await insertSeat(tx, { appointmentId, role, takenAt: at, seenAt: at });
    await recordJoin(tx, claims, at);
    if (role === 'doctor' && !appointment.doctorJoinedAt)
      await announceDoctor(tx, appointment, holder, at);
    await ringRoom(tx, appointmentId);
    return { ...claims, id };
  });
};
