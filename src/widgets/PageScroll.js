import { ScrollView, StyleSheet } from 'react-native';

import { readableColumn, spacing } from '../globalStyles';

/** A page's scrolling column of cards. */
export const PageScroll = ({ contentStyle, ...rest }) => (
  <ScrollView
    {...scrollBehaviour}
    contentContainerStyle={[pageStyles.column, contentStyle]}
    {...rest}
  />
);

/**
 * A tap works at once while the keyboard is up, a drag puts away an iPhone's number pad, which has
 * no key for that, and a hardware keyboard can scroll.
 */
export const scrollBehaviour = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'interactive',
  tabIndex: 0,
};

export const pageStyles = StyleSheet.create({
  column: {
    ...readableColumn,
    flexGrow: 1,
    gap: spacing.medium,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.medium,
  },
});
