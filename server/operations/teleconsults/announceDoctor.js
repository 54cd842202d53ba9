import { SILENCE_LIMIT } from '../../../rules/signalling.js';
import { before } from '../../../rules/time.js';
import { findRoom } from '../../queries/calls.js';
import { moveAppointment } from '../appointments/moveAppointment.js';
import { tellPatient } from '../appointments/tellPatient.js';

/** A doctor's first join confirms the appointment, and calls in a patient who is not in the room. */
export const announceDoctor = async (tx, appointment, doctor, at) => {
  await moveAppointment(tx, appointment, { status: 'confirmed', by: doctor, at });

  const seat = { appointmentId: appointment.id, role: doctor.role };
  const { peerId } = await findRoom(tx, seat, before(at, SILENCE_LIMIT));
  if (!peerId) await tellPatient(tx, appointment, 'call_ready', at);
};
