import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../globalStyles';
import { useServices } from '../../services/ServicesContext';
import { IconButton } from '../../widgets/IconButton';
import { Stack } from '../../widgets/Layout';
import { StageTag } from './StageTag';

/** What the user's own camera sees, and the way to turn it round. */
export const SelfView = ({ call: { stream, isFrontCamera, flipCamera } }) => {
  const { t } = useTranslation('teleconsult', { keyPrefix: 'room' });
  const { Video } = useServices().views;

  return (
    <Stack gap="small" align="flex-end">
      <View style={styles.frame}>
        <Video muted onTop stream={stream} mirror={isFrontCamera} style={StyleSheet.absoluteFill} />
        <StageTag label={t('you')} style={styles.tag} />
      </View>
      <IconButton
        icon="flip"
        label={t('flip')}
        color="surface"
        pressedFill="outline"
        onPress={flipCamera}
        style={styles.flip}
      />
    </Stack>
  );
};

const styles = StyleSheet.create({
  frame: {
    width: 92,
    height: 120,
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.card,
    backgroundColor: colors.night,
  },
  tag: { position: 'absolute', left: spacing.tiny, bottom: spacing.tiny },
  flip: { backgroundColor: colors.night },
});
