import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { hi } from 'date-fns/locale/hi';
import { parseISO } from 'date-fns/parseISO';

import { describeProblem } from '../../rules/Problem';
import { addDays, ageAt, DAY, indiaDate, msUntil, indiaMinute } from '../../rules/time';
import { dotted } from '../utilities/dotted';
import { nameParts } from '../utilities/nameParts';

const LOCALES = { en: enUS, hi };
const YEARLESS_SPAN = 180 * DAY;
const NEARBY_DAYS = { yesterday: -1, today: 0, tomorrow: 1 };

/** Values in a language's words. Every `when` is an instant or a plain date, shown in India time. */
export const formattersFor = (i18n, language) => {
  const t = i18n.getFixedT(language, 'common');
  // India's day and minute are handed over as local ones, since date-fns's zones are slow on Hermes.
  const options = { locale: LOCALES[language] };
  const as = pattern => when => format(parseISO(indiaDate(when)), pattern, options);
  const minuteOfDay = minute =>
    format(new Date(2000, 0, 1, 0, minute), t('patterns.time'), options);

  const dayMonthPattern = t('patterns.dayMonth');
  const dayMonth = as(dayMonthPattern);
  const time = when => minuteOfDay(indiaMinute(when));
  const day = as(`EEE ${dayMonthPattern}`);
  const date = as(`${dayMonthPattern} yyyy`);
  const relativeDay = (when, now) => {
    const isThatDay = name => addDays(indiaDate(now), NEARBY_DAYS[name]) === indiaDate(when);
    const name = Object.keys(NEARBY_DAYS).find(isThatDay);
    if (name) return t(name);
    return msUntil(when, now) < -YEARLESS_SPAN ? date(when) : day(when);
  };
  const memberName = ({ name }) => name ?? t('relations.self');
  const nameAndAge = (member, now) =>
    member.dob ? `${memberName(member)}, ${ageAt(member.dob, now)}` : memberName(member);
  const sexOf = ({ sex }) => sex && t(`sexes.${sex}`);

  return {
    /** 10:30 am */
    time,
    /** 10:30 am, from minutes since midnight */
    minuteOfDay,
    /** Fri 8 Jan */
    day,
    weekday: as('EEE'),
    dayOfMonth: as('d'),
    month: as('MMM'),
    monthName: as('MMMM'),
    monthInitial: as('MMMMM'),
    dayMonth,
    date,
    monthYear: as('MMMM yyyy'),
    /** Tomorrow, Fri 8 Jan or, when long past, 8 Jan 2026 */
    relativeDay,
    /** Tomorrow, 10:30 am */
    moment: (when, now) => `${relativeDay(when, now)}, ${time(when)}`,
    /** Fri 8 Jan, 10:30 am */
    dayAndTime: when => `${day(when)}, ${time(when)}`,
    /** 10:30 am today, and 8 Jan on any other day */
    timeOrDay: (when, now) => (indiaDate(when) === indiaDate(now) ? time(when) : dayMonth(when)),
    /** 4:05 */
    duration: seconds => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`,
    km: km => t('km', { km: km.toFixed(1) }),
    phone: phone => phone.replace(/^\+91(\d{5})(\d{5})$/, '+91 $1 $2'),
    memberName,
    /** Passes over initials, so K. S. Raghav is Raghav. */
    firstName: member =>
      nameParts(memberName(member)).find(word => /^[^.]{3,}$/.test(word)) ?? memberName(member),
    /** Raghav Nadkar, 71 */
    nameAndAge,
    /** Raghav Nadkar, 71 · Male */
    nameAgeAndSex: (member, now) => dotted(nameAndAge(member, now), sexOf(member)),
    /** 71 years · Male */
    ageAndSex: (member, now) =>
      dotted(member.dob && t('years', { count: ageAt(member.dob, now) }), sexOf(member)),
    /** An uncommon one stays as the operator wrote it. */
    specialty: name =>
      t(`specialties.${name}`, {
        ns: 'booking',
        defaultValue: name,
        nsSeparator: false,
        skipInterpolation: true,
      }),
    problem: problem => describeProblem(problem, language) ?? problem.message,
  };
};
