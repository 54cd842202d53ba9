import { SECOND } from '../../rules/time.js';
import { sendReminders } from '../operations/appointments/sendReminders.js';

export const jobs = [{ name: 'send due reminders', every: 5 * SECOND, run: sendReminders }];
