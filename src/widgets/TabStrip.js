import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../globalStyles';
import { Tap } from './Tap';
import { Text } from './Text';

/** Five or more choices, from `[{ value, label }]`, as the last thing in a frame's toolbar. */
export const TabStrip = ({ label, options, value, onChange }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.strip}
  >
    <View role="tablist" aria-label={label} style={styles.tabs}>
      {options.map(option => {
        const isChosen = option.value === value;
        return (
          <Tap
            key={String(option.value)}
            role="tab"
            aria-selected={isChosen}
            pressedFill="primarySoft"
            onPress={() => onChange(option.value)}
            style={[styles.tab, isChosen && styles.chosen]}
          >
            <Text color={isChosen ? 'primaryText' : 'muted'} bold={isChosen}>
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </View>
  </ScrollView>
);

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -spacing.large, marginBottom: -spacing.medium },
  tabs: { flexDirection: 'row', paddingHorizontal: spacing.small },
  tab: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.small,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.primary },
});
