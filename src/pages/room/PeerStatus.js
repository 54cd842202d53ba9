import { useTranslation } from 'react-i18next';

import { Stack } from '../../widgets/Layout';
import { InitialsLeaf } from '../../widgets/Leaf';
import { Text } from '../../widgets/Text';
import { useIsOnline } from '../../widgets/useIsOnline';

const statusOf = ({ room: { phase }, connectedAt }, { isOnline, mode }) => {
  if (phase === 'connected') return mode === 'audio' ? 'audio' : 'cameraOff';
  if (!isOnline) return 'offline';
  return phase === 'connecting' && connectedAt ? 'reconnecting' : phase;
};

/** Why the other side cannot be seen. */
export const PeerStatus = ({ call, peer, mode }) => {
  const status = statusOf(call, { isOnline: useIsOnline(), mode });
  const { t } = useTranslation('teleconsult', { keyPrefix: 'room.status' });

  return (
    <>
      <InitialsLeaf name={peer.name} size={88} />
      <Stack gap="tiny" role="status" aria-live="polite">
        <Text variant="h3" color="surface" align="center">
          {t(`${status}.title`, peer)}
        </Text>
        <Text color="onNight" align="center">
          {t(`${status}.text`, peer)}
        </Text>
      </Stack>
    </>
  );
};
