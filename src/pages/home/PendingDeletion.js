import { useTranslation } from 'react-i18next';

import { DELETION_GRACE } from '../../../rules/accounts';
import { after } from '../../../rules/time';
import { useFormat } from '../../localization/useFormat';
import { Button } from '../../widgets/Button';
import { Callout } from '../../widgets/Callout';

/** On a shared account, whoever books next may not be the one who asked for its deletion. */
export const PendingDeletion = ({ requestedAt, onOpen }) => {
  const { t } = useTranslation('settings', { keyPrefix: 'deletion' });
  const date = useFormat().date(after(requestedAt, DELETION_GRACE));
  return (
    <Callout tone="warn" icon="waiting" title={t('pending', { date })}>
      <Button kind="quiet" label={t('review')} onPress={onOpen} />
    </Callout>
  );
};
