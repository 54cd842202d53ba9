import { useTranslation } from 'react-i18next';

import { useFormat } from '../localization/useFormat';
import { useServices } from '../services/ServicesContext';
import { useToast } from '../widgets/Toast';

/** Opens the phone's other apps. A desk's tablet may lack one, and then a toast says what to do. */
export const useOtherApps = () => {
  const { t } = useTranslation('common', { keyPrefix: 'device' });
  const { device } = useServices();
  const format = useFormat();
  const toast = useToast();

  const orSay = async (opening, text) => {
    if (!(await opening)) toast(text);
  };

  return {
    dial: phone =>
      orSay(device.openLink(`tel:${phone}`), t('cannotDial', { phone: format.phone(phone) })),
    writeTo: email => orSay(device.openLink(`mailto:${email}`), t('cannotMail', { email })),
    showTheWay: ({ lat, lon, name }) =>
      orSay(device.openDirections({ lat, lon, label: name }), t('noMaps')),
    openPayPage: payUrl => orSay(device.openLink(payUrl), t('noPayPage')),
  };
};
