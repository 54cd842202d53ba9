import { CONCIERGE_TASK_TYPES, reminderTimes } from '../../../rules/appointments.js';
import { insertBooking } from '../../queries/bookings.js';

/** Makes an appointment of any kind on a claimed slot, with its reminders and tasks. Gives its id. */
export const createAppointment = (tx, { id: slotId, start, endsAt, mode }, fields, at) =>
  insertBooking(
    tx,
    { slotId, start, endsAt, mode, listedPaise: fields.pricePaise, createdAt: at, ...fields },
    {
      taskTypes: fields.kind === 'tele' ? [] : CONCIERGE_TASK_TYPES,
      sendAts: reminderTimes(start, at),
    }
  );
