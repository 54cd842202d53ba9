import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../globalStyles';
import { useServices } from '../../services/ServicesContext';
import { Inline, Stack } from '../../widgets/Layout';
import { SelfView } from './SelfView';
import { StageTag } from './StageTag';

/** The other side's picture or, while there is none, the children. */
export const Stage = ({ call, peer, children }) => {
  const { t } = useTranslation('teleconsult', { keyPrefix: 'room' });
  const { Video } = useServices().views;
  const { peerStream, peerSwitches } = call.room;

  return (
    <View style={styles.stage}>
      {peerStream && <Video stream={peerStream} style={StyleSheet.absoluteFill} />}
      {!peerSwitches?.isCameraOn && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>{children}</View>
      )}
      <Inline align="flex-start" justify="space-between" padding="medium">
        <StageTag icon="lock" label={t('private')} />
        {call.stream && call.switches.isCameraOn && <SelfView call={call} />}
      </Inline>
      <Stack gap="small" align="flex-start" padding="medium" aria-live="polite">
        {peerSwitches?.isMicOn === false && (
          <StageTag icon="microphoneOff" label={t('peerMuted', peer)} />
        )}
        {peer.registration && <StageTag icon="accredited" label={peer.registration} />}
      </Stack>
    </View>
  );
};

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    justifyContent: 'space-between',
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.nightRaised,
  },
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.medium,
    padding: spacing.large,
    // Clear of the user's own picture.
    paddingTop: 110,
    backgroundColor: colors.nightRaised,
  },
});
