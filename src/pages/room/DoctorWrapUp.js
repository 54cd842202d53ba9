import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isOpen } from '../../../rules/appointments';
import { takesDocuments } from '../../../rules/records';
import { useVisitMoves } from '../../hooks/useVisitMoves';
import { SCREENS } from '../../screenNames';
import { Button } from '../../widgets/Button';
import { VisitMoveSheet } from '../../widgets/VisitMoveSheet';

/** The two things that a doctor does after a call. */
export const DoctorWrapUp = ({ appointment }) => {
  const { t } = useTranslation('doctorConsole');
  const { navigate, goBack } = useNavigation();
  const { now, problem, onMove } = useVisitMoves(appointment);
  const [isAsking, setIsAsking] = useState(false);

  const prescribe = () =>
    navigate(SCREENS.attachDocument, { appointmentId: appointment.id, type: 'prescription' });
  const complete = async () => {
    const { error } = await onMove('completed');
    if (error) return;
    setIsAsking(false);
    goBack();
  };

  return (
    <>
      {takesDocuments(appointment) && (
        <Button kind="filled" icon="prescription" label={t('prescribe')} onPress={prescribe} />
      )}
      {isOpen(appointment) && (
        <Button
          icon="checkAll"
          label={t('desk:moves.complete.button')}
          onPress={() => setIsAsking(true)}
        />
      )}
      {isAsking && (
        <VisitMoveSheet
          move="complete"
          appointment={appointment}
          now={now}
          problem={problem}
          onConfirm={complete}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
};
