import { useTranslation } from 'react-i18next';

import { AppFrame } from '../../widgets/AppFrame';
import { Visits } from './Visits';

export const QueuePage = () => {
  const { t } = useTranslation('concierge');
  return (
    <AppFrame title={t('tabs.queue')} subtitle={t('console')}>
      <Visits view="queue" />
    </AppFrame>
  );
};
