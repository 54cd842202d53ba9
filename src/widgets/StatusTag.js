import { StyleSheet } from 'react-native';

import { colors, radii, spacing, tones } from '../globalStyles';
import { Icon } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';

/** As wide as its words, in a row or in a column. */
export const StatusTag = ({ label, tone = 'neutral', icon }) => (
  <Inline style={styles.holder}>
    <Inline gap="tiny" style={[styles.tag, { backgroundColor: colors[tones[tone].fill] }]}>
      {icon && <Icon name={icon} size={16} color={tones[tone].ink} />}
      <Text variant="caption" bold color={tones[tone].ink}>
        {label}
      </Text>
    </Inline>
  </Inline>
);

const styles = StyleSheet.create({
  holder: { maxWidth: '100%' },
  tag: {
    flexShrink: 1,
    minHeight: 24,
    paddingHorizontal: spacing.small,
    paddingVertical: 2,
    borderRadius: radii.badge,
  },
});
