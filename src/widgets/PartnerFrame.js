import { useTranslation } from 'react-i18next';

import { dotted } from '../utilities/dotted';
import { AppFrame } from './AppFrame';

/** The AppFrame of a pharmacy's or a desk's console, under its name and place. */
export const PartnerFrame = ({ partner: { type, name, locality, cityName }, children }) => {
  const { t } = useTranslation(type === 'pharmacy' ? 'pharmacy' : 'desk');

  return (
    <AppFrame title={name} subtitle={dotted(t('console'), locality, cityName)}>
      {children}
    </AppFrame>
  );
};
