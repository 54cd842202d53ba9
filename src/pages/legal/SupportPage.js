import { useTranslation } from 'react-i18next';

import { AppFrame } from '../../widgets/AppFrame';
import { Callout } from '../../widgets/Callout';
import { Note } from '../../widgets/Note';
import { PageScroll } from '../../widgets/PageScroll';
import { Contacts } from './Contacts';

export const SupportPage = () => {
  const { t } = useTranslation('legal', { keyPrefix: 'support' });
  return (
    <AppFrame title={t('title')}>
      <PageScroll>
        <Callout
          tone="warn"
          icon="warning"
          title={t('emergency.title')}
          text={t('emergency.text')}
        />
        <Contacts />
        <Note text={t('hint')} />
      </PageScroll>
    </AppFrame>
  );
};
