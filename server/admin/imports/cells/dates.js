import { indiaInstant, MINUTE } from '../../../../rules/time.js';
import { withLatinDigits } from '../../../../rules/typed.js';
import { refuse } from '../../Refusal.js';
import { timeOfDay } from './times.js';

const MONTHS = Array.from({ length: 12 }, (_, month) =>
  new Date(2000, month).toLocaleString('en', { month: 'long' }).toLowerCase()
);

const SPELLINGS = [
  /(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)/,
  /(?<day>\d\d?)(?:st|nd|rd|th)?[-/. ](?<month>\d\d?|[a-z]{3,9}),?[-/. ](?<year>\d{4}|\d\d)/,
  /(?<month>[a-z]{3,9})\.? (?<day>\d\d?)(?:st|nd|rd|th)?,? (?<year>\d{4})/,
].map(({ source }) => new RegExp(`^${source}(?:(?:T|,? )(?<time>\\d.*))?$`, 'i'));

const ZONE = / ?(?:(?<utc>Z|UTC|GMT)|(?<sign>[+-])(?<hours>\d\d):?(?<minutes>\d\d)?|IST)$/i;

const partsOf = cell => {
  const typed = withLatinDigits(cell);
  return SPELLINGS.map(spelling => typed.match(spelling)).find(Boolean)?.groups ?? {};
};

const monthNumber = month =>
  Number(month) || MONTHS.findIndex(name => name.startsWith(month.toLowerCase())) + 1;

const isMonthFirst = ({ day, month }) => day <= 12 && month > 12 && month <= 31;

/** 'YYYY-MM-DD', from an ISO or a day-first date. */
export const date = cell => {
  const { year = '', month = '0', day } = partsOf(cell);
  const numbers = [year.padStart(4, '20'), monthNumber(month), day];
  const iso = numbers.map(number => String(number).padStart(2, '0')).join('-');
  return /^(19|2\d)/.test(iso) && new Date(iso).toJSON()?.startsWith(iso)
    ? iso
    : refuse('is not a date with its day first, such as 31/03/2028, nor one such as 2028-03-31');
};

/** An instant, to the minute. It is India's time unless it names a zone; a bare date is midnight. */
export const dateTime = cell => {
  const day = date(cell);
  const { time = '00:00' } = partsOf(cell);
  const minute = timeOfDay(time.replace(ZONE, ''));
  const { utc, sign, hours = 0, minutes = 0 } = time.match(ZONE)?.groups ?? {};
  if (!utc && !sign) return indiaInstant(day, minute);

  const offset = (sign === '-' ? -1 : 1) * (hours * 60 + Number(minutes));
  return new Date(Date.parse(day) + (minute - offset) * MINUTE);
};

/**
 * A column's `prepare`, around `date` or `dateTime`. Once one cell shows that the sheet was saved
 * month first, 03/04 cannot be trusted to be 3 April.
 */
export const dayFirst = read => (tx, cells) => {
  const numbered = cell => (/^\d\d?\D/.test(cell) ? partsOf(cell) : {});
  const witness = cells.find(cell => isMonthFirst(numbered(cell)));

  return cell => {
    const { day, month } = numbered(cell);
    const readsBothWays = day <= 12 && month <= 12 && Number(day) !== Number(month);
    return witness && readsBothWays
      ? refuse(`may have its month first, as "${witness}" has: write dates as 2028-03-31`)
      : read(cell);
  };
};
