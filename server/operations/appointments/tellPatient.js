import { notify } from '../notices/notify.js';

/** A notice about an appointment names only its id and its time. */
export const tellPatient = (tx, { id: appointmentId, userId, start }, kind, at) =>
  notify(tx, { userId, kind, details: { appointmentId, start }, at });
