import { useTranslation } from 'react-i18next';

import { useFormat } from '../../localization/useFormat';
import { useNow } from '../../widgets/useNow';

/** Gives a patient's name and age as staff read them, to whom "Self" would mean nothing. */
export const usePatientLabel = () => {
  const { t } = useTranslation('records');
  const format = useFormat();
  const now = useNow();
  return ({ name, dob }) => format.nameAndAge({ name: name ?? t('shared.unnamed'), dob }, now);
};
