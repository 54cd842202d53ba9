import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isOnLeave } from '../../../rules/schedules';
import { useFormat } from '../../localization/useFormat';
import { Card } from '../../widgets/Card';
import { EmptyState } from '../../widgets/EmptyState';
import { Loaded } from '../../widgets/Loaded';
import { AddSlotSheet } from './AddSlotSheet';
import { CardAction } from './CardAction';
import { ScheduleDays } from './ScheduleDays';
import { TimeGrid } from './TimeGrid';
import { TimeSheet } from './TimeSheet';

export const DaySlots = ({ schedule, times, date, now, onPick }) => {
  const { t } = useTranslation('schedule', { keyPrefix: 'slots' });
  const format = useFormat();
  const [time, setTime] = useState(null);
  const [isAdding, setIsAdding] = useState(false);
  const isAway = isOnLeave(schedule.leaves, date);
  const emptiness = isAway ? 'leave' : 'calendar';

  const draw = items =>
    items.some(({ taken }) => !isAway || taken > 0) ? (
      <TimeGrid times={items} now={now} onPress={setTime} />
    ) : (
      <EmptyState
        icon={emptiness}
        tone="info"
        title={t(`${emptiness}.title`)}
        text={t(`${emptiness}.text`)}
      />
    );

  return (
    <>
      <ScheduleDays schedule={schedule} date={date} now={now} onPick={onPick} />
      <Card
        title={format.day(date)}
        meta={times.currentData?.length > 0 && t('tapOne')}
        foot={
          !isAway && <CardAction icon="add" label={t('add')} onPress={() => setIsAdding(true)} />
        }
      >
        {times.currentData ? draw(times.currentData) : <Loaded query={times}>{draw}</Loaded>}
      </Card>
      {time && <TimeSheet time={time} onClose={() => setTime(null)} />}
      {isAdding && (
        <AddSlotSheet
          schedule={schedule}
          date={date}
          now={now}
          onAdded={onPick}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
};
