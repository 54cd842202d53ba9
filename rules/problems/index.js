import { accountProblems } from './accounts.js';
import { appointmentProblems } from './appointments.js';
import { calculatorProblems } from './calculators.js';
import { generalProblems } from './general.js';
import { medicineProblems } from './medicines.js';
import { orderProblems } from './orders.js';
import { paymentProblems } from './payments.js';
import { recordProblems } from './records.js';
import { scheduleProblems } from './schedules.js';
import { settingsProblems } from './settings.js';
import { teleconsultProblems } from './teleconsults.js';

/** Every problem code, with its HTTP status and its sentence in each language. */
export const PROBLEMS = {
  ...accountProblems,
  ...appointmentProblems,
  ...calculatorProblems,
  ...generalProblems,
  ...medicineProblems,
  ...orderProblems,
  ...paymentProblems,
  ...recordProblems,
  ...scheduleProblems,
  ...settingsProblems,
  ...teleconsultProblems,
};
