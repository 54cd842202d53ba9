import { useTranslation } from 'react-i18next';

import { DayStrip } from '../../../widgets/DayStrip';
import { EmptyState } from '../../../widgets/EmptyState';
import { Stack } from '../../../widgets/Layout';
import { Awaited, QueryProblem } from '../../../widgets/Loaded';
import { Times } from './Times';

/** The days and times of a `useSlotChoice`. */
export const SlotPicker = ({ choice }) => {
  const { t } = useTranslation('booking', { keyPrefix: 'slots' });
  const { now, query, days, date, slots, slot, pickDate, pickSlot } = choice;
  if (days && !date)
    return <EmptyState icon="leave" tone="neutral" title={t('none')} text={t('noneText')} />;

  const withNote = ({ free, total, ...day }) =>
    free > 0
      ? { ...day, note: t('free', { count: free }) }
      : { ...day, note: t(total > 0 ? 'full' : 'closed'), disabled: true };

  return (
    <Stack gap="large">
      <QueryProblem query={query} />
      {days && <DayStrip days={days.map(withNote)} date={date} now={now} onPick={pickDate} />}
      {slots ? <Times slots={slots} chosen={slot} onPick={pickSlot} /> : <Awaited query={query} />}
    </Stack>
  );
};
