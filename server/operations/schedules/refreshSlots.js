import { isOpen } from '../../../rules/appointments.js';
import { planSlots } from '../../../rules/planSlots.js';
import { Problem } from '../../../rules/Problem.js';
import { openDates } from '../../../rules/schedules.js';
import { indiaDate, indiaInstant } from '../../../rules/time.js';
import { listHours, listLeaves, markFilled } from '../../queries/schedules.js';
import {
  deleteFreeSlots,
  insertSlots,
  listBookingsOn,
  listSlotsFrom,
} from '../../queries/scheduleSlots.js';

/** `planSlots` for the days ahead. On later days there are only one-off slots, which leave removes. */
export const planFor = async (tx, { ownerId }, now) => {
  const dates = openDates(now);
  const hours = await listHours(tx, ownerId);
  const leaves = await listLeaves(tx, ownerId, dates[0]);

  const days = Object.fromEntries(dates.map(date => [date, []]));
  for (const slot of await listSlotsFrom(tx, ownerId, indiaInstant(dates[0]))) {
    (days[indiaDate(slot.start)] ??= []).push(slot);
  }

  const plans = Object.entries(days).map(([date, slots]) =>
    planSlots({ hours: dates.includes(date) ? hours : [], leaves, date, slots, now })
  );
  const all = part => plans.flatMap(plan => plan[part]);
  const ids = part => all(part).map(({ id }) => id);
  return { add: all('add'), removeIds: ids('remove'), strandedIds: ids('stranded') };
};

/**
 * Makes the free slots match the hours and leave, and gives the ids of booked slots that do not.
 * The caller holds the schedule's lock. Patients do not, so one who books meanwhile means a new plan.
 */
export const refreshSlots = async (tx, owner, now) => {
  const { add, removeIds, strandedIds } = await planFor(tx, owner, now);
  if ((await deleteFreeSlots(tx, removeIds)) < removeIds.length)
    return refreshSlots(tx, owner, now);

  await insertSlots(tx, owner, add);
  await markFilled(tx, owner, indiaDate(now));
  return strandedIds;
};

/**
 * Ends a change of hours or leave, and refuses it if it would strand a booking. A refusal brings
 * back those that the change had `cancelled`, so it lists them too.
 */
export const refreshOrRefuse = async (tx, owner, now, cancelled = []) => {
  const strandedIds = await refreshSlots(tx, owner, now);
  if (strandedIds.length === 0) return;

  const bookings = await listBookingsOn(tx, strandedIds);
  if (bookings.length < strandedIds.length) throw new Problem('hold_in_the_way');
  const open = bookings.filter(isOpen);
  if (open.length > 0)
    throw new Problem('bookings_in_the_way', { bookings: [...cancelled, ...open] });
};
