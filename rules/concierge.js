import { before, MINUTE, msUntil } from './time.js';

export const TASK_STATUSES = ['open', 'done'];

const REGISTRATION_LEAD = 15 * MINUTE;

const DUE = {
  registration: ({ start }) => before(start, REGISTRATION_LEAD),
  documentation: ({ start }) => new Date(start),
  bill_payment: ({ endsAt }) => new Date(endsAt),
};

/** The patient is registered before arriving, has papers on going in, and pays on coming out. */
export const taskDueAt = (task, visit) => DUE[task.type](visit);

export const isTaskOverdue = (task, visit, now) =>
  task.status === 'open' && msUntil(taskDueAt(task, visit), now) < 0;

/** A visit's tasks come in the order that they fall due. */
export const nextTask = ({ tasks }) => tasks.find(({ status }) => status === 'open');
