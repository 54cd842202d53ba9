import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { indiaDate } from '../../../../rules/time';
import { spacing } from '../../../globalStyles';
import { useFormat } from '../../../localization/useFormat';
import { SideScroll } from '../../../widgets/Chip';
import { Text } from '../../../widgets/Text';
import { Pick, PickGroup } from './Pick';

const DAY_WIDTH = 68;
const DAYS_BEFORE_CHOSEN = 2;

const Day = ({ day: { date, free, total }, now, isChosen, ...pick }) => {
  const { t } = useTranslation('booking');
  const format = useFormat();
  const hasRoom = free > 0;
  const whyNot = total > 0 ? 'slots.full' : 'slots.closed';
  const room = t(hasRoom ? 'slots.free' : whyNot, { count: free });
  const plainColor = hasRoom ? 'ink' : 'muted';
  const color = isChosen ? 'surface' : plainColor;

  return (
    <Pick
      aria-label={`${format.relativeDay(date, now)}, ${room}`}
      isChosen={isChosen}
      disabled={!hasRoom}
      {...pick}
    >
      <Text variant="caption" color={color}>
        {date === indiaDate(now) ? t('common:today') : format.weekday(date)}
      </Text>
      <Text variant="h2" color={color}>
        {format.dayOfMonth(date)}
      </Text>
      <Text variant="caption" color={color}>
        {room}
      </Text>
    </Pick>
  );
};

/** The days ahead with their free counts, scrolled to keep the chosen one in view. */
export const Days = ({ days, date, now, onPick }) => {
  const format = useFormat();
  const strip = useRef(null);
  const width = DAY_WIDTH * useWindowDimensions().fontScale;
  const index = days.findIndex(day => day.date === date);
  const x = Math.max(0, index - DAYS_BEFORE_CHOSEN) * (width + spacing.small);

  useEffect(() => {
    strip.current.scrollTo({ x });
  }, [x]);

  return (
    <PickGroup icon="calendar" title={format.monthYear(date)}>
      <SideScroll ref={strip}>
        {days.map(day => (
          <Day
            key={day.date}
            day={day}
            now={now}
            isChosen={day.date === date}
            onPress={() => onPick(day.date)}
            style={{ width }}
          />
        ))}
      </SideScroll>
    </PickGroup>
  );
};
