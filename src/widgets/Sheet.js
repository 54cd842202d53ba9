import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, shadows, spacing } from '../globalStyles';
import { IconButton } from './IconButton';
import { Inline } from './Layout';
import { Overlay } from './Overlay';
import { scrollBehaviour } from './PageScroll';
import { Heading } from './Text';
import { useIsTablet } from './useIsTablet';

/** A bottom sheet, or a dialog on a tablet, shown while mounted. */
export const Sheet = ({ title, tag, footer, isList, onClose, children }) => {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const isTablet = useIsTablet();

  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, isTablet && styles.centred, { paddingTop: top + spacing.huge }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={() => onClose()}
        />
        <View style={[styles.sheet, isTablet ? styles.dialog : { paddingBottom: bottom }]}>
          <Inline style={styles.head}>
            <Inline grow style={styles.title}>
              <Heading variant="h2" level={1}>
                {title}
              </Heading>
              {tag}
            </Inline>
            <IconButton icon="close" label={t('close')} onPress={onClose} />
          </Inline>
          <ScrollView {...scrollBehaviour} contentContainerStyle={!isList && styles.body}>
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  centred: { justifyContent: 'center' },
  sheet: {
    ...shadows.raised,
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  dialog: { marginBottom: spacing.huge, borderRadius: radii.sheet },
  head: { padding: spacing.tiny, paddingLeft: spacing.large, backgroundColor: colors.strip },
  title: { paddingVertical: spacing.small },
  body: { gap: spacing.medium, padding: spacing.large },
  footer: {
    gap: spacing.small,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.medium,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
});
