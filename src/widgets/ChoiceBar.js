import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../globalStyles';
import { Icon } from './Icon';
import { Labelled } from './Labelled';
import { Inline } from './Layout';
import { Tap } from './Tap';
import { Text, TextOr } from './Text';

/** Up to four joined choices, from `[{ value, label, icon?, amount? }]`. */
export const ChoiceBar = ({ label, options, value, onChange, style }) => (
  <View role="radiogroup" aria-label={label} style={[styles.bar, style]}>
    {options.map((option, index) => {
      const isChosen = option.value === value;
      const color = isChosen ? 'surface' : 'primaryText';
      return (
        <Tap
          key={String(option.value)}
          role="radio"
          aria-checked={isChosen}
          pressedFill={isChosen ? 'primaryText' : 'primarySoft'}
          onPress={() => onChange(option.value)}
          style={[styles.segment, index > 0 && styles.joined, isChosen && styles.chosen]}
        >
          <Inline gap="tiny" style={styles.line}>
            {option.icon && <Icon name={option.icon} size={20} color={color} />}
            <Text variant="meta" bold color={color} align="center">
              {option.label}
            </Text>
          </Inline>
          <TextOr variant="h4" color={color}>
            {option.amount}
          </TextOr>
        </Tap>
      );
    })}
  </View>
);

/** A ChoiceBar in a form. With `isBesideField` it is as tall as one. */
export const ChoiceField = ({ error, hint, grow, isBesideField, ...bar }) => (
  <Labelled label={bar.label} error={error} hint={hint} grow={grow}>
    <ChoiceBar {...bar} style={isBesideField && styles.tall} />
  </Labelled>
);

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.primary,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.tiny,
  },
  tall: { minHeight: 52 },
  line: { maxWidth: '100%' },
  joined: { borderLeftWidth: 1, borderColor: colors.primary },
  chosen: { backgroundColor: colors.primary },
});
