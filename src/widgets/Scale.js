import { StyleSheet, View } from 'react-native';

import { colors } from '../globalStyles';
import { Text } from './Text';

const Marker = ({ share }) => (
  <View style={[styles.marker, { left: `${Math.min(Math.max(share, 0.04), 0.96) * 100}%` }]}>
    <View style={styles.arrow} />
    <View style={styles.notch} />
  </View>
);

/**
 * Bands in a row, from `[{ name, from, to, fill, label?, width? }]`, with a pointer at `value` in the
 * one named `current`. It is hidden from screen readers: say the same in words beside it.
 */
export const Scale = ({ bands, current, value }) => (
  <View aria-hidden style={styles.scale}>
    {bands.map(({ name, from, to, fill, label, width = 1 }, index) => {
      const isCurrent = name === current;
      const look = { variant: 'caption', align: 'center', allowFontScaling: false };
      return (
        <View key={name} style={{ flex: width }}>
          <View style={[styles.band, { backgroundColor: fill }]} />
          {isCurrent && <Marker share={(value - from) / (to - from)} />}
          <Text {...look} color="muted" style={styles.edge}>
            {index > 0 && from}
          </Text>
          {label && (
            <Text {...look} color={isCurrent ? 'ink' : 'muted'} bold={isCurrent}>
              {label}
            </Text>
          )}
        </View>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  scale: { flexDirection: 'row' },
  band: { height: 10, marginTop: 12, marginHorizontal: 1, borderRadius: 5 },
  edge: { width: 48, height: 20, marginTop: 4, marginLeft: -24 },
  marker: { position: 'absolute', alignItems: 'center', width: 14, marginLeft: -7 },
  arrow: {
    borderWidth: 7,
    borderTopWidth: 9,
    borderBottomWidth: 0,
    borderColor: 'transparent',
    borderTopColor: colors.ink,
  },
  notch: { width: 3, height: 10, marginTop: 3, backgroundColor: colors.surface },
});
