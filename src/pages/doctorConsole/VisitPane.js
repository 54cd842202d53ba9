import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isOpen } from '../../../rules/appointments';
import { takesDocuments } from '../../../rules/records';
import { roomState } from '../../../rules/teleconsults';
import { useAppointment } from '../../hooks/useAppointment';
import { usePatientNotes } from '../../hooks/usePatientNotes';
import { useVisitMoves } from '../../hooks/useVisitMoves';
import { SCREENS } from '../../screenNames';
import { DetailPane } from '../../widgets/DetailPane';
import { Divided } from '../../widgets/Divided';
import { JoinButton } from '../../widgets/JoinButton';
import { Stack } from '../../widgets/Layout';
import { Leaf } from '../../widgets/Leaf';
import { PatientNotes } from '../../widgets/PatientNotes';
import { Row } from '../../widgets/Row';
import { useNow } from '../../widgets/useNow';
import { VisitMoves } from '../../widgets/VisitMoves';
import { VisitStatus } from './VisitStatus';

/** One visit, drawn at once from the list's row as `known`, and kept fresh by itself. */
export const VisitPane = ({ known, isWaiting, onJoin, onClose }) => {
  const { t } = useTranslation('doctorConsole');
  const { navigate } = useNavigation();
  const now = useNow();
  const visit = useAppointment(known.id, known).data;
  const notes = usePatientNotes(visit);
  const moves = useVisitMoves(visit);
  const prescribe = () =>
    navigate(SCREENS.attachDocument, { appointmentId: visit.id, type: 'prescription' });

  return (
    <DetailPane
      title={visit.member?.name ?? t('common:labels.patient')}
      tag={<VisitStatus status={visit.status} isWaiting={isWaiting} />}
      footer={(isOpen(visit) || moves.problem) && <VisitMoves {...moves} />}
      onClose={onClose}
    >
      <Divided>
        {roomState(visit, now) !== 'closed' && (
          <Stack padding="medium">
            <JoinButton
              kind={isWaiting ? 'filled' : 'outlined'}
              appointment={visit}
              onJoin={() => onJoin(visit)}
            />
          </Stack>
        )}
        <PatientNotes {...notes} />
        {takesDocuments(visit) && (
          <Row
            leading={<Leaf icon="send" />}
            title={t('prescribe')}
            subtitle={t('prescribeHint')}
            onPress={prescribe}
          />
        )}
      </Divided>
    </DetailPane>
  );
};
