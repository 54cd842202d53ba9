import { useTranslation } from 'react-i18next';

import { StatusTag } from './StatusTag';

const LOOKS = {
  booked: { tone: 'warn', icon: 'clock' },
  confirmed: { tone: 'success', icon: 'success' },
  completed: { tone: 'success', icon: 'checkAll' },
  cancelled: { tone: 'danger', icon: 'close' },
  no_show: { tone: 'neutral', icon: 'noShow' },
};

export const AppointmentStatus = ({ status }) => {
  const { t } = useTranslation('appointments');
  return <StatusTag label={t(`statuses.${status}`)} {...LOOKS[status]} />;
};
