import { hasStarted, isOpen } from '../../../rules/appointments.js';
import {
  claimAppointmentToRemind,
  deleteReminders,
  listAppointmentsToRemind,
  markRemindersSent,
} from '../../queries/reminders.js';
import { tellPatient } from './tellPatient.js';

/** After an outage both reminders may be due, or the visit begun: that is one message, or none. */
const remind = async (tx, id, at) => {
  const appointment = await claimAppointmentToRemind(tx, id);
  if (!appointment) return;

  if (!isOpen(appointment) || hasStarted(appointment, at)) await deleteReminders(tx, id);
  else if (await markRemindersSent(tx, id, at))
    await tellPatient(tx, appointment, 'appointment_reminder', at);
};

export const sendReminders = async ({ database, clock, log }) => {
  for (const { id } of await listAppointmentsToRemind(database, clock.now())) {
    await database
      .transaction(tx => remind(tx, id, clock.now()))
      .catch(err => log.error({ err, appointmentId: id }, 'Reminder failed'));
  }
};
