import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasStarted } from '../../../rules/appointments';
import { isDoctorOverdue } from '../../../rules/teleconsults';
import { useShareRecordMutation } from '../../api/shares';
import { useRecordChoice } from '../../hooks/useRecordChoice';
import { useSubmit } from '../../hooks/useSubmit';
import { SCREENS } from '../../screenNames';
import { EmergencyNote } from '../../widgets/EmergencyNote';
import { Note } from '../../widgets/Note';
import { ProblemCard } from '../../widgets/ProblemCard';
import { RecordSheet } from '../../widgets/RecordSheet';
import { useNow } from '../../widgets/useNow';
import { RoomBar } from './RoomBar';

/** What a patient can do during a call: share a record and, if the doctor is late, give up. */
export const PatientTools = ({ appointment, usesCamera, isWaiting }) => {
  const { t } = useTranslation('teleconsult', { keyPrefix: 'room' });
  const { popTo } = useNavigation();
  const now = useNow();
  const { id: appointmentId, memberId, doctorId, doctorJoinedAt } = appointment;
  const { submit, problem, isBusy } = useSubmit(useShareRecordMutation());
  const [record, setRecord] = useState(null);

  const share = chosen => {
    setRecord(chosen);
    return submit({ recordId: chosen.id, doctorId });
  };
  const choice = useRecordChoice({ memberId, hasCamera: !usesCamera, onChoose: share });
  const isShared = record && !problem && !isBusy;
  const isDue = isWaiting && !doctorJoinedAt && hasStarted(appointment, now);
  const mayCancel = isDue && isDoctorOverdue(appointment, now);

  return (
    <>
      {isDue && !mayCancel && (
        <Note isCentred icon="refund" color="onNight" text={t('late.refund')} />
      )}
      <EmergencyNote isCentred color="onNight" />
      <ProblemCard problem={problem} onRetry={() => share(record)} />
      {mayCancel ? (
        <RoomBar
          icon="refund"
          title={t('late.title')}
          text={t('late.text')}
          onPress={() => popTo(SCREENS.appointment, { appointmentId, known: appointment })}
        />
      ) : (
        <RoomBar
          icon={isShared ? 'success' : 'records'}
          title={t('share.title')}
          text={isShared ? t('share.done', { title: record.title }) : t('share.text')}
          onPress={choice.open}
        />
      )}
      <RecordSheet choice={choice} title={t('share.title')} />
    </>
  );
};
