import { useTranslation } from 'react-i18next';

import { useServices } from '../services/ServicesContext';

/** Gives `confirm()`: whether the phone's biometrics know the person who holds it. */
export const useBiometricCheck = () => {
  const { t } = useTranslation('records');
  const { biometrics } = useServices();
  return () => biometrics.confirm({ prompt: t('lock.prompt'), cancelLabel: t('common:cancel') });
};
