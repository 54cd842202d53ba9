import { MINUTES_A_DAY, modesServing, openDates, SLOT_MODES } from '../../../rules/schedules.js';
import { indiaInstant } from '../../../rules/time.js';
import { countTimesByDay, listFreeSlots } from '../../queries/freeSlots.js';

/** An owner's slots on these days that have not started. */
const filterFor = ({ ownerType, ownerId, mode }, firstDate, lastDate, now) => ({
  ownerType,
  ownerId,
  modes: mode ? modesServing(mode) : SLOT_MODES,
  from: new Date(Math.max(indiaInstant(firstDate), now.getTime() + 1)),
  until: indiaInstant(lastDate, MINUTES_A_DAY),
});

export const freeSlotsOn = ({ database, clock }, wanted, date) =>
  listFreeSlots(database, filterFor(wanted, date, date, clock.now()));

/** All that a slot picker needs to open: each day's counts, and the first free day's slots. */
export const freeDays = async (context, wanted) => {
  const now = context.clock.now();
  const dates = openDates(now);
  const filter = filterFor(wanted, dates[0], dates.at(-1), now);
  const counts = await countTimesByDay(context.database, filter);

  const countOn = date => counts.find(day => day.date === date) ?? { date, free: 0, total: 0 };
  const items = dates.map(countOn);
  const first = items.find(({ free }) => free > 0);
  const firstSlots = first ? await freeSlotsOn(context, wanted, first.date) : [];
  return { items, next: null, firstSlots };
};
