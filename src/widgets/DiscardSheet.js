import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

/** The question of `useLeaveGuard`. */
export const DiscardSheet = ({ guard }) => {
  const { t } = useTranslation('common', { keyPrefix: 'discard' });
  if (!guard.isAsking) return null;
  return (
    <ConfirmSheet
      isDestructive
      title={t('title')}
      text={t('text')}
      confirmLabel={t('confirm')}
      cancelLabel={t('keep')}
      onConfirm={guard.discard}
      onClose={guard.stay}
    />
  );
};
