import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../globalStyles';
import { Icon } from '../../widgets/Icon';
import { Inline } from '../../widgets/Layout';
import { Text } from '../../widgets/Text';

/** A label that can be read over any picture. */
export const StageTag = ({ icon, label, style }) => (
  <Inline gap="tiny" style={[styles.tag, style]}>
    {icon && <Icon name={icon} size={16} color="surface" isFilled />}
    <Text variant="caption" bold color="surface">
      {label}
    </Text>
  </Inline>
);

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.tiny,
    borderRadius: radii.badge,
    backgroundColor: colors.night,
  },
});
