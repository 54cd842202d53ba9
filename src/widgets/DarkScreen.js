import { useTranslation } from 'react-i18next';
import { Modal, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../globalStyles';
import { IconButton } from './IconButton';
import { Inline } from './Layout';
import { Text } from './Text';

/** The whole screen, for a camera or a document, shown while mounted. Android's back button closes it. */
export const DarkScreen = ({ title, onClose, children }) => {
  const { t } = useTranslation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const insets = { marginTop: top, marginBottom: bottom, marginLeft: left, marginRight: right };

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => onClose()}
    >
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
            <Text variant="h3" color="surface" role="heading" aria-level={1} numberOfLines={2}>
              {title}
            </Text>
          </Inline>
          {children}
        </View>
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.night },
  head: { minHeight: 56, paddingLeft: spacing.tiny, paddingRight: spacing.large },
});
