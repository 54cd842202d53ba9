import { StyleSheet, View } from 'react-native';

import { spacing } from '../globalStyles';
import { cardStyles } from './Card';
import { EmptyState } from './EmptyState';
import { useIsTablet } from './useIsTablet';

/** A console's list, with its `detail` (a DetailPane) beside it on a tablet, or else the `hint`. */
export const SplitView = ({ detail, hint, children }) => {
  const isTablet = useIsTablet();
  return (
    <View style={[styles.split, isTablet && styles.roomy]}>
      <View style={styles.half}>{children}</View>
      {isTablet ? (
        <View style={[cardStyles.card, styles.pane]}>
          {detail || <EmptyState tone="info" {...hint} />}
        </View>
      ) : (
        detail
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row', padding: spacing.medium },
  roomy: { gap: 20, padding: 20 },
  half: { flex: 5, gap: spacing.medium },
  pane: { flex: 4 },
});
