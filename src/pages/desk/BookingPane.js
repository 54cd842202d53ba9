import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isOpen } from '../../../rules/appointments';
import { takesDocuments } from '../../../rules/records';
import { useAppointment } from '../../hooks/useAppointment';
import { useOtherApps } from '../../hooks/useOtherApps';
import { usePatientName } from '../../hooks/usePatientName';
import { useVisitMoves } from '../../hooks/useVisitMoves';
import { SCREENS } from '../../screenNames';
import { AppointmentStatus } from '../../widgets/AppointmentStatus';
import { Button } from '../../widgets/Button';
import { DetailPane } from '../../widgets/DetailPane';
import { Inline, Stack } from '../../widgets/Layout';
import { VisitMoves } from '../../widgets/VisitMoves';
import { BookingAmount } from './BookingAmount';
import { BookingFacts } from './BookingFacts';
import { BookingHistory } from './BookingHistory';

/** Follows its booking even after a change has taken it out of the list where it was `known`. */
export const BookingPane = ({ known, onClose }) => {
  const { t } = useTranslation('desk');
  const { navigate } = useNavigation();
  const { dial } = useOtherApps();
  const nameOf = usePatientName();
  const booking = useAppointment(known.id, known).data;
  const moves = useVisitMoves(booking);

  const { id, kind, mode, status, member, contact } = booking;
  const phone = member?.phone ?? contact?.phone;
  const type = kind === 'lab' ? 'report' : 'prescription';

  return (
    <DetailPane
      title={nameOf(member?.name, contact?.phone)}
      tag={<AppointmentStatus status={status} />}
      meta={t(`appointments:modes.${mode}`)}
      footer={(isOpen(booking) || moves.problem) && <VisitMoves {...moves} />}
      onClose={onClose}
    >
      <Stack gap="medium" padding="medium">
        <BookingFacts booking={booking} now={moves.now} />
        <Inline align="stretch">
          {phone && <Button icon="call" label={t('call')} onPress={() => dial(phone)} />}
          {takesDocuments(booking) && (
            <Button
              grow
              icon="attach"
              label={t(`attach.${type}`)}
              onPress={() => navigate(SCREENS.attachDocument, { appointmentId: id, type })}
            />
          )}
        </Inline>
      </Stack>
      <BookingAmount booking={booking} />
      <BookingHistory events={booking.events} now={moves.now} />
    </DetailPane>
  );
};
