import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors } from '../../globalStyles';
import { IconButton } from '../../widgets/IconButton';
import { Inline, Stack } from '../../widgets/Layout';
import { Meta } from '../../widgets/Text';

const SIZE = 60;

const RoundButton = ({ label, fill, ...button }) => (
  <Stack grow gap="tiny" align="center">
    <IconButton
      label={label}
      size={28}
      pressedFill="outline"
      style={[styles.round, { backgroundColor: colors[fill] }]}
      {...button}
    />
    <Meta aria-hidden color="surface" align="center">
      {label}
    </Meta>
  </Stack>
);

/** It turns white in the position that should be noticed. */
const RoundSwitch = ({ isOn, isLit = isOn, onChange, ...button }) => (
  <RoundButton
    role="switch"
    aria-checked={isOn}
    fill={isLit ? 'surface' : 'nightRaised'}
    color={isLit ? 'ink' : 'surface'}
    onPress={() => onChange(!isOn)}
    {...button}
  />
);

export const Controls = ({ call, hasCamera }) => {
  const { t } = useTranslation('teleconsult', { keyPrefix: 'room' });
  const { isMicOn, isCameraOn } = call.switches;

  return (
    <Inline align="flex-start" style={styles.row}>
      <RoundSwitch
        icon={isMicOn ? 'microphone' : 'microphoneOff'}
        label={t('mute')}
        isOn={!isMicOn}
        onChange={isMuted => call.setSwitches({ isMicOn: !isMuted })}
      />
      {hasCamera && (
        <RoundSwitch
          icon={isCameraOn ? 'videoOn' : 'videoOff'}
          label={t('camera')}
          isOn={isCameraOn}
          isLit={!isCameraOn}
          onChange={isOn => call.setSwitches({ isCameraOn: isOn })}
        />
      )}
      <RoundSwitch
        icon="speaker"
        label={t('speaker')}
        isOn={call.isSpeakerOn}
        onChange={call.setSpeaker}
      />
      <RoundButton
        icon="endCall"
        label={t('end')}
        fill="endCall"
        color="surface"
        onPress={call.hangUp}
      />
    </Inline>
  );
};

const styles = StyleSheet.create({
  row: { width: '100%', maxWidth: 440, alignSelf: 'center' },
  round: { width: SIZE, height: SIZE, borderRadius: SIZE / 2 },
});
