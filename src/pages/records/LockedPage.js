import { useTranslation } from 'react-i18next';

import { AppFrame } from '../../widgets/AppFrame';
import { LockedNotice } from '../../widgets/LockedNotice';
import { PageScroll } from '../../widgets/PageScroll';

export const LockedPage = ({ lock }) => {
  const { t } = useTranslation('records');
  return (
    <AppFrame title={t('title')}>
      <PageScroll>
        <LockedNotice onUnlock={lock.unlock} />
      </PageScroll>
    </AppFrame>
  );
};
