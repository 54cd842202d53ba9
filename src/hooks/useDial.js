import { useTranslation } from 'react-i18next';

import { useFormat } from '../localization/useFormat';
import { useServices } from '../services/ServicesContext';
import { useToast } from '../widgets/Toast';

/** Gives `dial(phone)`. A desk's tablet may have no dialler, and then it says which number to ring. */
export const useDial = () => {
  const { t } = useTranslation('desk');
  const { device } = useServices();
  const format = useFormat();
  const toast = useToast();

  return async phone => {
    if (!(await device.openLink(`tel:${phone}`)))
      toast(t('cannotDial', { phone: format.phone(phone) }));
  };
};
