import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isUpcoming } from '../../../rules/appointments';
import { roomState } from '../../../rules/teleconsults';
import { MINUTE } from '../../../rules/time';
import { useAppointmentsInfiniteQuery } from '../../api/appointments';
import { usePolling } from '../../hooks/usePolling';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { SCREENS } from '../../screenNames';
import { AppointmentCard } from '../../widgets/AppointmentCard';
import { JoinButton } from '../../widgets/JoinButton';
import { Stack } from '../../widgets/Layout';
import { useIsOnline } from '../../widgets/useIsOnline';
import { useItems } from '../../widgets/useItems';
import { useNow } from '../../widgets/useNow';

/** The family's next appointment, if it has one. A call that can be joined goes before the rest. */
export const NextAppointment = () => {
  const { t } = useTranslation('appointments');
  const { navigate } = useNavigation();
  const isOnline = useIsOnline();
  const now = useNow();
  const query = useAppointmentsInfiniteQuery({ when: 'upcoming' }, usePolling(MINUTE));
  useRefreshOnReturn(query);

  const upcoming = useItems(query);
  const next =
    upcoming?.find(each => roomState(each, now) === 'open') ??
    upcoming?.find(each => isUpcoming(each, now));
  if (!next) return null;

  const params = { appointmentId: next.id, known: next };
  return (
    <AppointmentCard
      appointment={next}
      now={now}
      title={t('next')}
      meta={isOnline ? undefined : t('savedCopy')}
      onPress={() => navigate(SCREENS.appointment, params)}
    >
      {next.kind === 'tele' && (
        <Stack padding="medium">
          <JoinButton appointment={next} onJoin={() => navigate(SCREENS.room, params)} />
        </Stack>
      )}
    </AppointmentCard>
  );
};
