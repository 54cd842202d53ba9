/**
 * India's calendar, whatever the zone of the phone or the server. An instant is anything that
 * `new Date` takes; a date is 'YYYY-MM-DD'. India has one offset and no daylight saving.
 */
export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const INDIA_OFFSET = 5 * HOUR + 30 * MINUTE;

export const after = (instant, ms) => new Date(new Date(instant).getTime() + ms);

export const before = (instant, ms) => after(instant, -ms);

/** Negative once the instant has passed. */
export const msUntil = (instant, now) => new Date(instant) - new Date(now);

export const indiaDate = instant => after(instant, INDIA_OFFSET).toISOString().slice(0, 10);

/** Minutes since midnight in India. */
export const indiaMinute = instant => Math.floor((after(instant, INDIA_OFFSET) % DAY) / MINUTE);

export const indiaInstant = (date, minute = 0) => after(date, minute * MINUTE - INDIA_OFFSET);

export const addDays = (date, days) => indiaDate(after(date, days * DAY));

/** Monday is 1 and Sunday 7. */
export const weekdayOf = date => new Date(date).getUTCDay() || 7;

/** Completed years. */
export const ageAt = (dob, now) => {
  const today = indiaDate(now);
  const years = today.slice(0, 4) - dob.slice(0, 4);
  return today.slice(5) < dob.slice(5) ? years - 1 : years;
};
