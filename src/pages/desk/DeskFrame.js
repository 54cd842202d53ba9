import { useTranslation } from 'react-i18next';

import { useUser } from '../../hooks/useUser';
import { dotted } from '../../utilities/dotted';
import { AppFrame } from '../../widgets/AppFrame';

export const DeskFrame = ({ children }) => {
  const { t } = useTranslation('desk');
  const { name, locality, cityName } = useUser().partner;
  return (
    <AppFrame title={name} subtitle={dotted(t('console'), locality, cityName)}>
      {children}
    </AppFrame>
  );
};
