import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colors, spacing } from '../../globalStyles';
import { IconButton } from '../../widgets/IconButton';
import { Inline, Stack } from '../../widgets/Layout';
import { Heading, Meta } from '../../widgets/Text';

/** The dark page of a call, headed by who is at the other end. */
export const RoomFrame = ({ peer, timer, onBack, children }) => {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={styles.page}>
      {useIsFocused() && <StatusBar barStyle="light-content" />}
      <Inline gap="tiny" style={styles.header}>
        <IconButton
          icon="back"
          label={t('back')}
          color="surface"
          pressedFill="nightRaised"
          onPress={onBack}
        />
        <Stack grow>
          <Heading variant="h2" color="surface" level={1} numberOfLines={2}>
            {peer.name}
          </Heading>
          <Meta color="onNight">{peer.about}</Meta>
        </Stack>
        {timer}
      </Inline>
      <View style={styles.body}>{children}</View>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.night },
  header: {
    paddingVertical: spacing.small,
    paddingLeft: spacing.tiny,
    paddingRight: spacing.large,
  },
  body: {
    flex: 1,
    gap: spacing.medium,
    paddingHorizontal: spacing.medium,
    paddingBottom: spacing.medium,
  },
});
