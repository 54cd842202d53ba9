import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isOnLeave, openDates } from '../../../rules/schedules';
import { colors, radii, spacing } from '../../globalStyles';
import { useFormat } from '../../localization/useFormat';
import { SideScroll } from '../../widgets/Chip';
import { Inline } from '../../widgets/Layout';
import { Tap } from '../../widgets/Tap';
import { Text } from '../../widgets/Text';

/** The days ahead, and any later one with a one-off slot, each with how full it is. */
export const DayTiles = ({ schedule: { days, leaves }, value, now, onChange }) => {
  const { t } = useTranslation('schedule', { keyPrefix: 'days' });
  const format = useFormat();
  const dates = [...new Set([...openDates(now), ...days.map(({ date }) => date)])];

  const tileFor = date => {
    const { free = 0, taken = 0 } = days.find(day => day.date === date) ?? {};
    const state = [
      isOnLeave(leaves, date) && 'leave',
      taken > 0 && 'taken',
      free > 0 && 'free',
    ].find(Boolean);
    const note = t(state ?? 'none', { free, taken });
    const isChosen = date === value;
    const ink = color => (isChosen ? 'surface' : color);

    return (
      <Tap
        key={date}
        role="radio"
        aria-checked={isChosen}
        aria-label={`${format.day(date)}, ${note}`}
        onPress={() => onChange(date)}
        style={[styles.tile, free + taken === 0 && styles.closed, isChosen && styles.chosen]}
      >
        <Text variant="caption" color={ink('muted')}>
          {format.weekday(date)}
        </Text>
        <Text variant="h2" color={ink('ink')}>
          {format.dayOfMonth(date)}
        </Text>
        <Text variant="caption" bold={taken > 0} color={ink(taken > 0 ? 'info' : 'muted')}>
          {note}
        </Text>
      </Tap>
    );
  };

  return (
    <SideScroll>
      <Inline role="radiogroup" aria-label={t('label')}>
        {dates.map(tileFor)}
      </Inline>
    </SideScroll>
  );
};

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    minWidth: 72,
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.tiny,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  closed: { borderColor: colors.disabled, backgroundColor: colors.disabled },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primary },
});
