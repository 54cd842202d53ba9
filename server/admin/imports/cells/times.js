import { MINUTES_A_DAY } from '../../../../rules/schedules.js';
import { withLatinDigits } from '../../../../rules/typed.js';
import { refuse } from '../../Refusal.js';

const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];

const TWELVE_HOUR = /^(0?[1-9]|1[0-2])(?:[:.]([0-5]\d)(?::[0-5]\d)?)? ?([ap])\.?m\.?$/i;
// "0.25" is a spreadsheet's fraction of a day, not twenty-five past midnight.
const FULL_DAY = /^(?!0\.)(\d{1,2})[:.]([0-5]\d)(?::[0-5]\d(?:\.\d+)?)?$/;

/** Minutes since midnight, from "9 am", "5.30 PM" or "17:30". A bare "5" could be either. */
export const timeOfDay = cell => {
  const typed = withLatinDigits(cell).replace(/^(12 )?noon$/i, '12 pm');
  const [, hour, minute = 0, half] = typed.match(TWELVE_HOUR) ?? typed.match(FULL_DAY) ?? [];
  const afternoon = /p/i.test(half ?? '') ? 12 : 0;
  const minutes = (half ? (hour % 12) + afternoon : hour) * 60 + Number(minute);
  return minutes <= MINUTES_A_DAY ? minutes : refuse('is not a time, such as 9 am or 17:30');
};

/** An evening clinic writes "5:30 to 8:30", which must not put slots on sale at dawn. */
export const openingTime = cell =>
  /^[1-6][:.][\d:]+$/.test(withLatinDigits(cell))
    ? refuse('could be before or after noon: add am or pm')
    : timeOfDay(cell);

/** Midnight ends a day here. */
export const closingTime = cell => timeOfDay(cell) || MINUTES_A_DAY;

const weekdayIndex = word => {
  const index = WEEKDAYS.findIndex(name => word.length >= 2 && name.startsWith(word));
  return index >= 0 ? index : refuse('is not days of the week, such as Mon-Sat or Mon, Wed, Fri');
};

const daysOfRange = range => {
  const [first, last = first] = range.split(/-(.*)/, 2).map(weekdayIndex);
  return Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, i) => ((first + i) % 7) + 1);
};

/** Monday is 1. A range may run over the weekend, as in "Sat-Mon". */
export const weekdays = cell => {
  const ranges = cell
    .toLowerCase()
    .replace(/^(daily|every ?day|all days)$/, 'mon-sun')
    .replaceAll('.', '')
    .replace(/ ?[-–—] ?| to /g, '-')
    .split(/(?:[ ,;/&+|]|\band\b)+/);
  return [...new Set(ranges.flatMap(daysOfRange))];
};
