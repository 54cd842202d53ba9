import { StyleSheet, View } from 'react-native';

import { aqiBand } from '../../rules/weather';
import { colors, radii } from '../globalStyles';
import { airColors } from '../globalStyles/scaleColors';
import { useFormat } from '../localization/useFormat';
import { Inline } from './Layout';
import { Text } from './Text';
import { useWeatherWords } from './useWeatherWords';

// A clean city's bars stay short, rather than fill the chart as a polluted city's do.
const LEAST_TOP_AQI = 150;

/** A bar for each month of a typical year, with the present month picked out. */
export const TypicalAirChart = ({ weather: { typical, date }, height }) => {
  const { t, band } = useWeatherWords();
  const format = useFormat();
  const top = Math.max(LEAST_TOP_AQI, ...typical.map(({ aqi }) => aqi));
  const months = typical.map(({ month, aqi }) => ({ aqi, first: Date.UTC(2000, month - 1) }));
  const spoken = months.map(({ first, aqi }) => `${format.monthName(first)} ${aqi} ${band(aqi)}`);

  return (
    <Inline
      accessible
      role="img"
      aria-label={`${t('typicalAir')}: ${spoken.join(', ')}`}
      align="stretch"
      style={styles.chart}
    >
      {months.map(({ first, aqi }) => {
        const isNow = format.month(first) === format.month(date);
        const look = {
          variant: 'caption',
          color: isNow ? 'ink' : 'muted',
          allowFontScaling: false,
        };
        const bar = { height: (height * aqi) / top, backgroundColor: airColors[aqiBand(aqi)].fill };
        return (
          <View key={first} style={[styles.month, isNow && styles.now]}>
            <Text {...look} style={styles.figure}>
              {aqi}
            </Text>
            <View style={[styles.bar, bar]} />
            <Text {...look} bold={isNow}>
              {format.monthInitial(first)}
            </Text>
          </View>
        );
      })}
    </Inline>
  );
};

const styles = StyleSheet.create({
  chart: { gap: 0 },
  month: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 2, paddingVertical: 2 },
  now: { borderRadius: radii.badge, backgroundColor: colors.strip },
  figure: { letterSpacing: -0.5 },
  bar: { width: '66%', borderTopLeftRadius: radii.badge, borderTopRightRadius: radii.badge },
});
