import { StyleSheet } from 'react-native';

import { aqiBand } from '../../rules/weather';
import { radii, spacing } from '../globalStyles';
import { airColors } from '../globalStyles/scaleColors';
import { Inline } from './Layout';
import { Text } from './Text';
import { useWeatherWords } from './useWeatherWords';

/** An AQI and its band, on the band's colour. */
export const AqiTag = ({ aqi }) => {
  const { band } = useWeatherWords();
  const { fill, ink } = airColors[aqiBand(aqi)];
  return (
    <Inline gap="tiny" align="baseline" style={[styles.tag, { backgroundColor: fill }]}>
      <Text variant="h3" color={ink} style={styles.number}>
        {aqi}
      </Text>
      <Text variant="meta" bold color={ink}>
        {band(aqi)}
      </Text>
    </Inline>
  );
};

const styles = StyleSheet.create({
  tag: { paddingHorizontal: spacing.small, paddingVertical: 2, borderRadius: radii.badge },
  number: { flexShrink: 0 },
});
