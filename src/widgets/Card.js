import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing } from '../globalStyles';
import { Divided } from './Divided';
import { Inline } from './Layout';
import { TextOr } from './Text';

/** A card's tinted band: a heading on the left and `meta` on the right, or any children. */
export const Strip = ({ title, meta, children, style }) => (
  <Inline justify="space-between" style={[cardStyles.strip, style]}>
    <TextOr variant="h4" role="heading" aria-level={2}>
      {title}
    </TextOr>
    <TextOr variant="meta" color="muted" align="right">
      {meta}
    </TextOr>
    {children}
  </Inline>
);

/** Padded content under an optional strip or, with `isList`, rows from edge to edge. `foot` goes last. */
export const Card = ({ title, meta, foot, isList, children, style }) => (
  <View style={[cardStyles.card, style]}>
    {title ? <Strip title={title} meta={meta} /> : null}
    {isList ? <Divided>{children}</Divided> : <View style={cardStyles.body}>{children}</View>}
    {foot}
  </View>
);

export const cardStyles = StyleSheet.create({
  card: {
    ...shadows.card,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  strip: {
    minHeight: 38,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
    backgroundColor: colors.strip,
  },
  body: { gap: spacing.small, padding: spacing.medium },
});
