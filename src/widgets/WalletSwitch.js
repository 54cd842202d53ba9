import { useTranslation } from 'react-i18next';

import { formatRupees } from '../localization/formatRupees';
import { Card } from './Card';
import { ToggleRow } from './Toggle';

const noteFor = ({ balancePaise, spendablePaise, waitingPaise }) => {
  if (spendablePaise > 0) return 'share';
  return waitingPaise >= balancePaise ? 'waiting' : 'limitReached';
};

/** A checkout's switch for paying with cash back, from `useWalletChoice`. Nothing with no balance. */
export const WalletSwitch = ({ balance, sharePaise, walletPaise, onChange }) => {
  const { t } = useTranslation('wallet', { keyPrefix: 'switch' });
  if (!(balance?.balancePaise > 0)) return null;

  const amounts = { share: formatRupees(sharePaise), balance: formatRupees(balance.balancePaise) };
  return (
    <Card isList>
      <ToggleRow
        icon="wallet"
        title={t('title')}
        subtitle={t(noteFor(balance), amounts)}
        value={walletPaise > 0}
        disabled={sharePaise === 0}
        onChange={onChange}
      />
    </Card>
  );
};
