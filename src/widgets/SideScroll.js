import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../globalStyles';

/** Chips or days that scroll sideways, out to the edges of the page. */
export const SideScroll = ({ children, ...rest }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.scroll}
    contentContainerStyle={styles.row}
    {...rest}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.large },
  row: { gap: spacing.small, paddingHorizontal: spacing.large },
});
