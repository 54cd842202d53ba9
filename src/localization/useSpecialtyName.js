import { useTranslation } from 'react-i18next';

/** Gives a specialty in the user's language. An uncommon one stays as the operator wrote it. */
export const useSpecialtyName = () => {
  const { t } = useTranslation('booking', { keyPrefix: 'specialties' });
  return name => t(name, { defaultValue: name, nsSeparator: false, skipInterpolation: true });
};
