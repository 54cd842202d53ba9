import { useTranslation } from 'react-i18next';

import { useServices } from '../services/ServicesContext';
import { useToast } from '../widgets/Toast';

/** Gives `showTheWay(place)`, which opens the phone's maps app or says that there is none. */
export const useDirections = () => {
  const { t } = useTranslation('appointments');
  const { device } = useServices();
  const toast = useToast();

  return async ({ lat, lon, name }) => {
    if (!(await device.openDirections({ lat, lon, label: name }))) toast(t('noMaps'));
  };
};
