import { use } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, readableColumn, spacing } from '../globalStyles';
import { PlacementContext } from './frameContexts';
import { FrameHeader } from './FrameHeader';
import { OfflineBar } from './OfflineBar';
import { scrollBehaviour } from './PageScroll';

/** In large text it scrolls within a quarter of the screen, so that the page keeps some room. */
const Toolbar = ({ children }) => {
  const { height, fontScale } = useWindowDimensions();
  const bar = <View style={styles.toolbar}>{children}</View>;
  if (fontScale <= 1) return bar;
  return (
    <ScrollView {...scrollBehaviour} alwaysBounceVertical={false} style={{ maxHeight: height / 4 }}>
      {bar}
    </ScrollView>
  );
};

/**
 * Every page: header, an optional `toolbar` under it, the offline bar, the content and a sticky
 * `footer`, clear of the notch, the home bar and the keyboard. `isPlain` is for white pages.
 */
export const AppFrame = ({ toolbar, footer, isPlain, children, ...header }) => {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { isAboveTabBar } = use(PlacementContext);
  const insets = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: isAboveTabBar ? 0 : bottom,
  };

  return (
    <View style={[styles.page, insets]}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <View style={!isPlain && styles.top}>
          <FrameHeader isPlain={isPlain} {...header} />
          {toolbar ? <Toolbar>{toolbar}</Toolbar> : null}
        </View>
        <OfflineBar />
        <View style={[styles.page, !isPlain && styles.content]}>{children}</View>
        {footer ? (
          <View style={styles.bottom}>
            <View style={styles.footer}>{footer}</View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.surface },
  top: { borderBottomWidth: 1, borderColor: colors.line },
  toolbar: {
    ...readableColumn,
    gap: spacing.small,
    paddingHorizontal: spacing.large,
    paddingBottom: spacing.medium,
  },
  content: { backgroundColor: colors.bg },
  bottom: { borderTopWidth: 1, borderColor: colors.line },
  footer: {
    ...readableColumn,
    gap: spacing.small,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.medium,
  },
});
