import { modesOf } from '../../../rules/schedules.js';
import { indiaDate } from '../../../rules/time.js';
import { listHours, listLeaves } from '../../queries/schedules.js';
import { countSeatsByDay, listTimes } from '../../queries/scheduleSlots.js';
import { ownerFor } from './ownerFor.js';

export const scheduleOf = async (db, owner, now) => ({
  ...owner,
  modes: modesOf(owner),
  hours: await listHours(db, owner.ownerId),
  leaves: await listLeaves(db, owner.ownerId, indiaDate(now)),
  days: await countSeatsByDay(db, owner.ownerId, now),
});

export const readSchedule = async ({ database, clock }, caller, ownerId) =>
  scheduleOf(database, await ownerFor(database, caller, ownerId), clock.now());

export const readTimes = async ({ database }, caller, ownerId, date) => {
  await ownerFor(database, caller, ownerId);
  return { items: await listTimes(database, ownerId, date), next: null };
};
