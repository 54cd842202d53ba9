import { useTranslation } from 'react-i18next';

import { AppointmentStatus } from '../../widgets/AppointmentStatus';
import { StatusTag } from '../../widgets/StatusTag';

/** That a patient is in the room matters more than the appointment's status. */
export const VisitStatus = ({ status, isWaiting }) => {
  const { t } = useTranslation('doctorConsole');
  return isWaiting ? (
    <StatusTag tone="solid" icon="waiting" label={t('waiting')} />
  ) : (
    <AppointmentStatus status={status} />
  );
};
