import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Meta } from './Text';

/** What shows in place of records while the app lock holds. */
export const LockedNotice = ({ onUnlock }) => {
  const { t } = useTranslation('records', { keyPrefix: 'lock' });
  return (
    <EmptyState icon="lock" title={t('title')} text={t('text')}>
      <Button kind="filled" icon="fingerprint" label={t('unlock')} onPress={onUnlock} />
      <Meta align="center">{t('stuck')}</Meta>
    </EmptyState>
  );
};
