import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { indiaDate } from '../../rules/time';
import { spacing } from '../globalStyles';
import { useFormat } from '../localization/useFormat';
import { Pick, PickGroup } from './Pick';
import { SideScroll } from './SideScroll';
import { Text } from './Text';
import { useFontScale } from './useFontScale';

const DAY_WIDTH = 59;
const DAYS_BEFORE_CHOSEN = 2;

const Day = ({ day: { date, note, disabled }, now, isChosen, ...pick }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const plainColor = disabled ? 'muted' : 'ink';
  const color = isChosen ? 'surface' : plainColor;

  return (
    <Pick
      aria-label={`${format.relativeDay(date, now)}, ${note}`}
      isChosen={isChosen}
      disabled={disabled}
      {...pick}
    >
      <Text variant="caption" color={color}>
        {date === indiaDate(now) ? t('today') : format.weekday(date)}
      </Text>
      <Text variant="h2" color={color}>
        {format.dayOfMonth(date)}
      </Text>
      <Text variant="caption" color={color} align="center">
        {note}
      </Text>
    </Pick>
  );
};

/** Days to choose from, `[{ date, note, disabled? }]`, scrolled to keep the chosen one in view. */
export const DayStrip = ({ days, date, now, dayWidth = DAY_WIDTH, onPick }) => {
  const format = useFormat();
  const strip = useRef(null);
  const width = dayWidth * useFontScale();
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
