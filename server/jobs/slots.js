import { indiaDate, indiaInstant, MINUTE } from '../../rules/time.js';
import { refreshSlots } from '../operations/schedules/refreshSlots.js';
import { listUnfilled, lockSchedule } from '../queries/schedules.js';
import { deleteFreeSlotsBefore } from '../queries/scheduleSlots.js';

const rollForward = async (tx, owner, now) => {
  const today = indiaDate(now);
  const { filledOn } = await lockSchedule(tx, owner);
  if (filledOn >= today) return;

  await deleteFreeSlotsBefore(tx, owner.ownerId, indiaInstant(today));
  await refreshSlots(tx, owner, now);
};

export const jobs = [
  {
    name: 'keep slots 30 days ahead',
    every: MINUTE,
    run: async ({ database, clock, log }) => {
      for (const owner of await listUnfilled(database, indiaDate(clock.now()))) {
        await database
          .transaction(tx => rollForward(tx, owner, clock.now()))
          .catch(error => log.error({ err: error, ownerId: owner.ownerId }, 'Slots not made'));
      }
    },
  },
];
