import { useTranslation } from 'react-i18next';

import { formatRupees } from '../localization/formatRupees';
import { Button } from './Button';
import { useIsOnline } from './useIsOnline';

/** Pays the `paise` that are left after the wallet's share, which may be none. */
export const PayButton = ({ paise, disabled, onPress }) => {
  const { t } = useTranslation('medicines', { keyPrefix: 'checkout' });
  const isOnline = useIsOnline();

  return (
    <Button
      kind="filled"
      icon="lock"
      label={paise > 0 ? t('pay', { amount: formatRupees(paise) }) : t('payByWallet')}
      disabled={disabled || !isOnline}
      onPress={onPress}
    />
  );
};
