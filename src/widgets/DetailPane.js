import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../globalStyles';
import { useFormat } from '../localization/useFormat';
import { Strip } from './Card';
import { Inline } from './Layout';
import { Note } from './Note';
import { scrollBehaviour } from './PageScroll';
import { Sheet } from './Sheet';
import { Heading } from './Text';
import { useIsOnline } from './useIsOnline';
import { useIsTablet } from './useIsTablet';

/** The selected row: a pane on a tablet, a bottom sheet on a phone. Its content runs edge to edge. */
export const DetailPane = ({ title, tag, meta, footer, onClose, children }) => {
  const format = useFormat();
  const isOnline = useIsOnline();
  // A sheet hides the offline bar, which would have said why these are disabled.
  const actions = footer && (
    <>
      {!isOnline && <Note icon="offline" text={format.problem({ code: 'offline' })} />}
      {footer}
    </>
  );

  if (!useIsTablet())
    return (
      <Sheet title={title} tag={tag} footer={actions} onClose={onClose} isList>
        {children}
      </Sheet>
    );

  const heading = (
    <Inline grow>
      <Heading variant="h2">{title}</Heading>
      {tag}
    </Inline>
  );
  return (
    <>
      <Strip title={heading} meta={meta} style={styles.strip} />
      <ScrollView {...scrollBehaviour}>{children}</ScrollView>
      {actions ? <View style={styles.footer}>{actions}</View> : null}
    </>
  );
};

const styles = StyleSheet.create({
  strip: { minHeight: 52 },
  footer: {
    gap: spacing.small,
    padding: spacing.medium,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
});
