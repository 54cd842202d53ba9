import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { ConfirmSheet } from '../../widgets/ConfirmSheet';
import { CallTimer } from './CallTimer';
import { Controls } from './Controls';
import { DoctorTools } from './DoctorTools';
import { PatientTools } from './PatientTools';
import { PeerStatus } from './PeerStatus';
import { RoomFrame } from './RoomFrame';
import { Stage } from './Stage';
import { useCall } from './useCall';
import { usePeer } from './usePeer';

/** A call, for as long as it is mounted. Going back in the middle of it asks first. */
export const LiveCall = ({ appointment, isDoctor, video, onEnd }) => {
  const { t } = useTranslation('teleconsult', { keyPrefix: 'room.leave' });
  const { goBack } = useNavigation();
  const peer = usePeer(appointment, isDoctor);
  const call = useCall({ appointmentId: appointment.id, video, makesOffer: isDoctor, onEnd });
  const guard = useLeaveGuard(call.room.phase === 'connected');

  return (
    <RoomFrame peer={peer} timer={call.connectedAt ? <CallTimer /> : null} onBack={goBack}>
      <Stage call={call} peer={peer}>
        <PeerStatus call={call} peer={peer} mode={appointment.mode} />
      </Stage>
      {isDoctor ? (
        <DoctorTools appointment={appointment} />
      ) : (
        <PatientTools
          appointment={appointment}
          usesCamera={video}
          isWaiting={call.room.phase === 'waiting'}
        />
      )}
      <Controls call={call} hasCamera={video} />
      {guard.isAsking && (
        <ConfirmSheet
          isDestructive
          title={t('title')}
          text={t('text')}
          confirmLabel={t('confirm')}
          cancelLabel={t('stay')}
          onConfirm={guard.discard}
          onClose={guard.stay}
        />
      )}
    </RoomFrame>
  );
};
