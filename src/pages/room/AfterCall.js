import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFollowUp } from '../../hooks/useFollowUp';
import { useFormat } from '../../localization/useFormat';
import { SCREENS } from '../../screenNames';
import { Button } from '../../widgets/Button';
import { EmptyState } from '../../widgets/EmptyState';
import { FollowUpOffers } from '../../widgets/FollowUpOffers';
import { DoctorWrapUp } from './DoctorWrapUp';

/** What comes next, after `seconds` of talk or after leaving a room that nobody else came to. */
export const AfterCall = ({ appointment, isDoctor, seconds, onRejoin }) => {
  const { t } = useTranslation('teleconsult');
  const format = useFormat();
  const navigation = useNavigation();
  const followUp = useFollowUp(appointment.memberId);
  const appointmentId = appointment.id;
  const hasTalked = seconds > 0;
  const wrapsUp = isDoctor && hasTalked;

  const unheard = onRejoin ? 'left' : 'closed';
  const look = hasTalked
    ? {
        icon: 'checkAll',
        tone: 'success',
        title: t('after.ended', { time: format.duration(seconds) }),
        text: t(isDoctor ? 'after.forDoctor' : 'after.forPatient'),
      }
    : {
        icon: 'endCall',
        tone: 'neutral',
        title: t(`after.${unheard}.title`),
        text: t(`after.${unheard}.text`),
      };

  const openAppointment = () =>
    navigation.popTo(SCREENS.appointment, { appointmentId, known: appointment });

  return (
    <>
      <EmptyState {...look}>
        {wrapsUp && <DoctorWrapUp appointment={appointment} />}
        <Button
          kind={wrapsUp ? 'quiet' : 'filled'}
          label={t('after.toAppointment')}
          onPress={isDoctor ? navigation.goBack : openAppointment}
        />
        {onRejoin && (
          <Button kind="link" icon="call" label={t('after.rejoin')} onPress={onRejoin} />
        )}
      </EmptyState>
      {!isDoctor && hasTalked && <FollowUpOffers kind="tele" onPick={followUp} />}
    </>
  );
};
