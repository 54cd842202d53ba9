import { useTranslation } from 'react-i18next';

import { isOnLeave, openDates } from '../../../rules/schedules';
import { DayStrip } from '../../widgets/DayStrip';

/** The days ahead, and any later one with a one-off slot, each with how full it is. */
export const ScheduleDays = ({ schedule: { days, leaves }, now, ...strip }) => {
  const { t } = useTranslation('schedule', { keyPrefix: 'days' });
  const dates = [...new Set([...openDates(now), ...days.map(({ date }) => date)])].sort();

  const noteOn = date => {
    const { free, taken } = days.find(day => day.date === date) ?? {};
    if (isOnLeave(leaves, date)) return t('leave');
    if (taken > 0) return t('taken', { taken });
    return free > 0 ? t('free', { free }) : t('none');
  };

  return (
    <DayStrip
      days={dates.map(date => ({ date, note: noteOn(date) }))}
      dayWidth={76}
      now={now}
      {...strip}
    />
  );
};
