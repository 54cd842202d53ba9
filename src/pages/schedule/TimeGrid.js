import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasStarted } from '../../../rules/appointments';
import { SLOT_MODES } from '../../../rules/schedules';
import { colors, radii, spacing } from '../../globalStyles';
import { useFormat } from '../../localization/useFormat';
import { MODE_ICONS } from '../../widgets/iconNames';
import { Stack } from '../../widgets/Layout';
import { Note } from '../../widgets/Note';
import { Tap } from '../../widgets/Tap';
import { Text } from '../../widgets/Text';
import { useIsLargeText } from '../../widgets/useFontScale';
import { useIsTablet } from '../../widgets/useIsTablet';

const LOOKS = {
  free: { fill: 'surface', border: 'outline', ink: 'success' },
  partly: { fill: 'surface', border: 'info', ink: 'info' },
  booked: { fill: 'infoSoft', border: 'info', ink: 'info' },
  blocked: { fill: 'warnSoft', border: 'warnSoft', ink: 'warn' },
  bookedAndBlocked: { fill: 'warnSoft', border: 'info', ink: 'warn' },
  passed: { fill: 'disabled', border: 'disabled', ink: 'muted' },
};

const stateOf = (time, now) => {
  const { seats, taken, blocked } = time;
  if (taken === 0 && hasStarted(time, now)) return 'passed';
  if (taken === 0) return blocked ? 'blocked' : 'free';
  if (blocked) return 'bookedAndBlocked';
  return taken < seats ? 'partly' : 'booked';
};

const TimeTile = ({ time, now, onPress }) => {
  const { t } = useTranslation('schedule', { keyPrefix: 'states' });
  const clock = useFormat().time(time.start);
  const state = stateOf(time, now);
  const { fill, border, ink } = LOOKS[state];
  const note = t(state, { count: time.seats, taken: time.taken });

  return (
    <Tap
      aria-label={`${clock}, ${note}`}
      disabled={hasStarted(time, now)}
      onPress={() => onPress(time)}
      style={[styles.tile, { backgroundColor: colors[fill], borderColor: colors[border] }]}
    >
      <Text bold struck={state === 'blocked'} align="center">
        {clock}
      </Text>
      <Text variant="caption" color={ink} align="center">
        {note}
      </Text>
    </Tap>
  );
};

/** A day's times, under the mode that each is for. */
export const TimeGrid = ({ times, ...tile }) => {
  const { t } = useTranslation('schedule');
  const isLargeText = useIsLargeText();
  const columns = (useIsTablet() ? 6 : 3) - (isLargeText ? 1 : 0);
  const timesFor = mode => times.filter(time => time.mode === mode);

  return SLOT_MODES.filter(mode => timesFor(mode).length > 0).map(mode => (
    <Stack key={mode} gap="tiny">
      <Note bold color="ink" icon={MODE_ICONS[mode]} text={t(`modes.${mode}`)} />
      <View style={styles.grid}>
        {timesFor(mode).map(time => (
          <Stack
            key={time.id}
            padding="tiny"
            style={{ width: `${Math.floor(1000 / columns) / 10}%` }}
          >
            <TimeTile time={time} {...tile} />
          </Stack>
        ))}
      </View>
    </Stack>
  ));
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.tiny },
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
