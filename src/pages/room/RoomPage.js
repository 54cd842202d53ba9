import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { roomState } from '../../../rules/teleconsults';
import { useAppointment } from '../../hooks/useAppointment';
import { useUser } from '../../hooks/useUser';
import { shownData } from '../../utilities/shownData';
import { AppFrame } from '../../widgets/AppFrame';
import { Loaded } from '../../widgets/Loaded';
import { PageScroll } from '../../widgets/PageScroll';
import { useNow } from '../../widgets/useNow';
import { AfterCall } from './AfterCall';
import { CallTrouble, isTrouble } from './CallTrouble';
import { LiveCall } from './LiveCall';

/**
 * The call starts as the page opens, and the server says when its room has closed. The page before
 * may pass the appointment as `known`.
 */
export const RoomPage = ({ route }) => {
  const { t } = useTranslation('teleconsult');
  const now = useNow();
  const isDoctor = useUser().role === 'doctor';
  const { appointmentId, known } = route.params;
  const query = useAppointment(appointmentId, known);
  const appointment = shownData(query);
  const [ending, setEnding] = useState(null);
  const [isAudioOnly, setIsAudioOnly] = useState(false);

  const video = appointment?.mode === 'video' && !isAudioOnly;
  if (appointment && !ending)
    return (
      <LiveCall appointment={appointment} isDoctor={isDoctor} video={video} onEnd={setEnding} />
    );

  const isRoomOpen =
    appointment && ending.reason !== 'over' && roomState(appointment, now) !== 'closed';
  const rejoin = () => setEnding(null);
  const rejoinByAudio = () => {
    setIsAudioOnly(true);
    rejoin();
  };
  const outcome = () =>
    isRoomOpen && isTrouble(ending) ? (
      <CallTrouble ending={ending} onRetry={rejoin} onAudioOnly={video && rejoinByAudio} />
    ) : (
      <AfterCall
        appointment={appointment}
        isDoctor={isDoctor}
        seconds={ending.seconds}
        onRejoin={isRoomOpen && rejoin}
      />
    );

  return (
    <AppFrame title={t('title')}>
      <PageScroll>
        <Loaded query={query}>{outcome}</Loaded>
      </PageScroll>
    </AppFrame>
  );
};
