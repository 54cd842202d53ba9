import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../globalStyles';
import { Icon } from './Icon';
import { Inline, Stack } from './Layout';
import { Tap } from './Tap';
import { Heading } from './Text';

/** One of a group of days or times. */
export const Pick = ({ isChosen, disabled, style, ...rest }) => (
  <Tap
    role="radio"
    aria-checked={isChosen}
    disabled={disabled}
    pressedFill={isChosen ? 'primaryText' : 'primarySoft'}
    style={[styles.pick, isChosen && styles.chosen, disabled && styles.disabled, style]}
    {...rest}
  />
);

export const PickGroup = ({ icon, title, children }) => (
  <Stack gap="small">
    <Inline>
      <Icon name={icon} size={20} color="muted" />
      <Heading variant="h4">{title}</Heading>
    </Inline>
    <Stack role="radiogroup" aria-label={title}>
      {children}
    </Stack>
  </Stack>
);

const styles = StyleSheet.create({
  pick: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.tiny,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabled: { borderColor: colors.disabled, backgroundColor: colors.disabled },
});
