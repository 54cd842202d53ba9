import { use } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../localization/useFormat';
import { ConnectionContext } from './frameContexts';
import { Icon } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';

const Badge = ({ icon, color = 'muted', children }) => (
  <Inline gap="tiny">
    <Icon name={icon} size={18} color={color} />
    <Text variant="caption" color="muted" maxFontSizeMultiplier={1.2}>
      {children}
    </Text>
  </Inline>
);

/** Whether the phone and the server agree, and if not, when they last did. */
export const ConnectionBadge = () => {
  const { t } = useTranslation('common', { keyPrefix: 'connection' });
  const format = useFormat();
  const { isOnline, isServerFailing, syncedAt, clockOffset, unsentCount } = use(ConnectionContext);

  if (unsentCount > 0) return <Badge icon="unsent">{t('waiting', { count: unsentCount })}</Badge>;
  if (syncedAt) {
    const time = format.timeOrDay(syncedAt, Date.now() + clockOffset);
    return <Badge icon="unsynced">{t('syncedAt', { time })}</Badge>;
  }
  if (!isOnline || isServerFailing) return <Badge icon="unsynced">{t('notSynced')}</Badge>;
  return (
    <Badge icon="synced" color="success">
      {t('synced')}
    </Badge>
  );
};
