import { WEEKDAYS } from '../../rules/schedules.js';
import { indiaMinute } from '../../rules/time.js';

/** Weekly hours from one hour of the clock until another, on every day unless told otherwise. */
export const hoursFrom = (from, until, { weekdays = WEEKDAYS, ...fields } = {}) =>
  weekdays.map(weekday => ({
    weekday,
    fromMinute: from * 60,
    toMinute: until * 60,
    minutes: 30,
    mode: 'in_person',
    ...fields,
  }));

/** The schedule of a doctor or a lab, as a member of staff works it through the API. */
export const scheduleFor = (staff, owner) => {
  const whose = { ownerType: owner.type === 'lab' ? 'lab' : 'doctor', ownerId: owner.id };
  const path = `/schedules/${owner.id}`;
  const ask = (route, query) =>
    staff.get(`${route}?${new URLSearchParams({ ...whose, ...query })}`);
  const free = async (date, query) => (await ask('/slots', { date, ...query })).items;

  return {
    path,
    free,
    /** The free times of a day as hours of India's clock: 9.5 is 9:30 am. */
    freeHours: async (...day) => (await free(...day)).map(({ start }) => indiaMinute(start) / 60),
    days: query => ask('/slots/days', query),
    times: async date => (await staff.get(`${path}/times?date=${date}`)).items,
    setHours: (hours, cancel) => staff.put(`${path}/hours`, { hours, cancel }),
    addLeave: (firstDate, fields) =>
      staff.post(`${path}/leaves`, { firstDate, lastDate: firstDate, ...fields }),
    addSlot: (start, fields, headers) =>
      staff.post('/slots', { ...whose, start, minutes: 15, mode: 'in_person', ...fields }, headers),
  };
};
