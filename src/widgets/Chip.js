import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../globalStyles';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

/** A filter. With `opensList` it ends in a chevron; otherwise it is on or off, and ticked when on. */
export const Chip = ({ label, icon, isSelected, opensList, grow, style, ...rest }) => {
  const color = isSelected ? 'primaryText' : 'ink';
  const isToggle = !opensList && isSelected !== undefined;
  const leadingIcon = isToggle && isSelected ? 'check' : icon;

  return (
    <Tap
      role={isToggle ? 'checkbox' : 'button'}
      aria-checked={isToggle ? isSelected : undefined}
      style={[styles.chip, isSelected && styles.selected, grow && styles.grow, style]}
      {...rest}
    >
      {leadingIcon && <Icon name={leadingIcon} size={18} color={color} />}
      <Text color={color} bold={isSelected} numberOfLines={opensList ? 1 : undefined} grow={grow}>
        {label}
      </Text>
      {opensList && <Icon name="down" size={18} color={color} />}
    </Tap>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tiny,
    maxWidth: '100%',
    paddingHorizontal: spacing.medium,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.chip,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
  grow: { flex: 1 },
});
