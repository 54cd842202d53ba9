import { StyleSheet, View } from 'react-native';

import { colors, spacing, TARGET } from '../globalStyles';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Tap } from './Tap';
import { Meta, TextOr } from './Text';

/**
 * A line of a list: `icon` or `leading`, then `title`, `subtitle` and children, then `trailing`.
 * With `onPress` it ends in a chevron; with `isChosen` true or false it is one of a radio group.
 */
export const Row = ({
  icon,
  leading,
  title,
  subtitle,
  trailing,
  isChosen,
  isZebra,
  hasChevron = true,
  onPress,
  children,
  style,
  ...rest
}) => {
  const isRadio = isChosen !== undefined;
  const look = [styles.row, isZebra && styles.zebra, isChosen && styles.chosen, style];
  const content = (
    <>
      {isRadio && (
        <Icon name={isChosen ? 'radioOn' : 'radioOff'} color={isChosen ? 'primaryText' : 'muted'} />
      )}
      {icon && <Icon name={icon} color="primaryText" />}
      {leading}
      <Stack grow>
        <TextOr bold>{title}</TextOr>
        <Meta>{subtitle}</Meta>
        {children}
      </Stack>
      <TextOr variant="meta" color="muted" align="right" style={styles.trailing}>
        {trailing}
      </TextOr>
      {onPress && hasChevron && !isRadio && <Icon name="forward" color="muted" />}
    </>
  );

  if (!onPress)
    return (
      <View style={look} {...rest}>
        {content}
      </View>
    );
  return (
    <Tap
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isChosen}
      onPress={onPress}
      style={look}
      {...rest}
    >
      {content}
    </Tap>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    minHeight: TARGET,
    paddingHorizontal: spacing.medium,
    paddingVertical: 10,
  },
  zebra: { backgroundColor: colors.zebra },
  chosen: { backgroundColor: colors.primarySoft },
  trailing: { maxWidth: '50%' },
});
