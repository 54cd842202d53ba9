import { useTranslation } from 'react-i18next';

import { WEEKDAYS } from '../../rules/schedules';
import { addDays } from '../../rules/time';
import { useFormat } from './useFormat';

const A_SUNDAY = '2023-12-31';

/** Days that follow one another, as [[1, 2, 3], [6]]. */
const runsOf = weekdays => {
  const runs = [];
  for (const weekday of weekdays) {
    if (runs.at(-1)?.at(-1) === weekday - 1) runs.at(-1).push(weekday);
    else runs.push([weekday]);
  }
  return runs;
};

/** Gives a function that words weekdays, in order from Monday as 1: "Mon–Wed, Sat". */
export const useWeekdays = () => {
  const { t } = useTranslation('schedule');
  const format = useFormat();
  const nameOf = weekday => format.weekday(addDays(A_SUNDAY, weekday));
  const wordsOf = run =>
    run.length > 2 ? `${nameOf(run[0])}–${nameOf(run.at(-1))}` : run.map(nameOf);

  return weekdays =>
    weekdays.length === WEEKDAYS.length
      ? t('everyDay')
      : runsOf(weekdays).flatMap(wordsOf).join(', ');
};
