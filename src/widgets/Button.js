import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { colors, radii, spacing } from '../globalStyles';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

const KINDS = {
  outlined: { fill: 'surface', border: 'primary', ink: 'primaryText', pressed: 'primarySoft' },
  filled: { fill: 'primary', border: 'primary', ink: 'surface', pressed: 'primaryText' },
  quiet: { fill: 'surface', border: 'outline', ink: 'ink', pressed: 'disabled' },
  danger: { fill: 'surface', border: 'danger', ink: 'danger', pressed: 'dangerSoft' },
  link: { ink: 'primaryText', pressed: 'primarySoft' },
  onDark: { border: 'surface', ink: 'surface', pressed: 'nightRaised' },
};
const DISABLED = { fill: 'disabled', border: 'disabled', ink: 'muted' };

/** While the promise that `onPress` gives is pending, the button spins and cannot fire again. */
export const Button = ({
  label,
  icon,
  kind = 'outlined',
  disabled,
  grow,
  onPress,
  style,
  ...rest
}) => {
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const { fill, border, ink, pressed } = disabled ? DISABLED : KINDS[kind];

  const press = async () => {
    if (isRunning.current) return;
    const work = onPress();
    if (!work?.then) return;
    isRunning.current = true;
    setIsBusy(true);
    try {
      await work;
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  };

  return (
    <Tap
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      pressedFill={pressed}
      onPress={press}
      style={[
        styles.button,
        kind === 'filled' && styles.tall,
        grow && styles.grow,
        { backgroundColor: colors[fill], borderColor: colors[border] ?? 'transparent' },
        style,
      ]}
      {...rest}
    >
      {isBusy && <ActivityIndicator size={18} color={colors[ink]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} size={20} color={ink} />}
      <Text variant="button" color={ink} align="center">
        {label}
      </Text>
    </Tap>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.tiny,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  tall: { minHeight: 52 },
  grow: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch' },
});
