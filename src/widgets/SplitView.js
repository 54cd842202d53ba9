import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../globalStyles';
import { cardStyles, Strip } from './Card';
import { Inline } from './Layout';
import { scrollBehaviour } from './PageScroll';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { useIsTablet } from './useIsTablet';

/** A console's list, with its `detail` (a DetailPane) beside it on a tablet, or else the `hint`. */
export const SplitView = ({ detail, hint, children }) => {
  const isTablet = useIsTablet();
  return (
    <View style={[styles.split, isTablet && styles.roomy]}>
      <View style={styles.half}>{children}</View>
      {isTablet ? <View style={[cardStyles.card, styles.pane]}>{detail || hint}</View> : detail}
    </View>
  );
};

/** The selected row: a pane on a tablet, a bottom sheet on a phone. Its content runs edge to edge. */
export const DetailPane = ({ title, tag, meta, footer, onClose, children }) => {
  if (!useIsTablet())
    return (
      <Sheet title={title} tag={tag} footer={footer} onClose={onClose} isList>
        {children}
      </Sheet>
    );

  const heading = (
    <Inline grow>
      <Text variant="h2" role="heading" aria-level={2}>
        {title}
      </Text>
      {tag}
    </Inline>
  );
  return (
    <>
      <Strip title={heading} meta={meta} style={styles.strip} />
      <ScrollView {...scrollBehaviour}>{children}</ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </>
  );
};

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row', padding: spacing.medium },
  roomy: { gap: 20, padding: 20 },
  half: { flex: 5, gap: spacing.medium },
  pane: { flex: 4 },
  strip: { minHeight: 52 },
  footer: {
    gap: spacing.small,
    padding: spacing.medium,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
});
