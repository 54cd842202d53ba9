import { useTranslation } from 'react-i18next';

import { useFormat } from '../localization/useFormat';

/** Gives `nameOf(name, phone)`, for staff. A member may have no name yet, or may have been deleted. */
export const usePatientName = () => {
  const { t } = useTranslation('desk');
  const format = useFormat();
  return (name, phone) => name ?? (phone ? format.phone(phone) : t('formerPatient'));
};
