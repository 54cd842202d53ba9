import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../widgets/EmptyState';
import { Stack } from '../../../widgets/Layout';
import { Awaited, QueryProblem } from '../../../widgets/Loaded';
import { Days } from './Days';
import { Times } from './Times';

/** The days and times of a `useSlotChoice`. */
export const SlotPicker = ({ choice }) => {
  const { t } = useTranslation('booking', { keyPrefix: 'slots' });
  const { now, query, days, date, slots, slot, pickDate, pickSlot } = choice;
  if (days && !date)
    return <EmptyState icon="leave" tone="neutral" title={t('none')} text={t('noneText')} />;

  return (
    <Stack gap="large">
      <QueryProblem query={query} />
      {days && <Days days={days} date={date} now={now} onPick={pickDate} />}
      {slots ? <Times slots={slots} chosen={slot} onPick={pickSlot} /> : <Awaited query={query} />}
    </Stack>
  );
};
