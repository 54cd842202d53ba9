import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../globalStyles';
import { Icon } from './Icon';
import { Row } from './Row';
import { Tap } from './Tap';

const Track = ({ value, disabled }) => (
  <View style={[styles.track, value && styles.trackOn, value && disabled && styles.trackStuck]}>
    <View style={[styles.thumb, value && styles.thumbOn]}>
      {value && <Icon name="check" size={16} color={disabled ? 'muted' : 'primaryText'} />}
    </View>
  </View>
);

/** A bare switch. `label` is for screen readers. */
export const Toggle = ({ label, value, disabled, onChange }) => (
  <Tap
    role="switch"
    aria-label={label}
    aria-checked={value}
    disabled={disabled}
    onPress={() => onChange(!value)}
    style={styles.target}
  >
    <Track value={value} disabled={disabled} />
  </Tap>
);

/** A Row that is a switch from end to end. */
export const ToggleRow = ({ value, disabled, onChange, ...row }) => (
  <Row
    role="switch"
    aria-checked={value}
    disabled={disabled}
    hasChevron={false}
    trailing={<Track value={value} disabled={disabled} />}
    onPress={() => onChange(!value)}
    {...row}
  />
);

const styles = StyleSheet.create({
  target: { justifyContent: 'center', borderRadius: radii.chip },
  track: {
    justifyContent: 'center',
    width: 48,
    height: 28,
    paddingHorizontal: 3,
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: 14,
    backgroundColor: colors.disabled,
  },
  trackOn: {
    alignItems: 'flex-end',
    paddingHorizontal: 1,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  trackStuck: { borderColor: colors.outline, backgroundColor: colors.outline },
  thumb: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 16,
    height: 16,
    borderRadius: 11,
    backgroundColor: colors.outline,
  },
  thumbOn: { width: 22, height: 22, backgroundColor: colors.surface },
});
