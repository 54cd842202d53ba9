import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../globalStyles';
import { IconButton } from './IconButton';
import { Inline } from './Layout';
import { Overlay } from './Overlay';
import { Heading } from './Text';

/** The whole screen, for a camera or a document, shown while mounted. */
export const DarkScreen = ({ title, onClose, children }) => {
  const { t } = useTranslation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const insets = { marginTop: top, marginBottom: bottom, marginLeft: left, marginRight: right };

  return (
    <Overlay label={title} onClose={onClose}>
      <StatusBar barStyle="light-content" />
      <View style={styles.screen}>
        <View style={[styles.screen, insets]}>
          <Inline gap="tiny" style={styles.head}>
            <IconButton
              icon="close"
              color="surface"
              pressedFill="nightRaised"
              label={t('close')}
              onPress={onClose}
            />
            <Heading variant="h3" color="surface" level={1} numberOfLines={2}>
              {title}
            </Heading>
          </Inline>
          {children}
        </View>
      </View>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.night },
  head: { minHeight: 56, paddingLeft: spacing.tiny, paddingRight: spacing.large },
});
