import { useTranslation } from 'react-i18next';

import { MONTHLY_WALLET_LIMIT_PAISE } from '../../../rules/payments';
import { formatRupees } from '../../localization/formatRupees';
import { Amounts } from '../../widgets/Amounts';
import { Button } from '../../widgets/Button';
import { Card } from '../../widgets/Card';
import { Inline, Stack } from '../../widgets/Layout';
import { Leaf } from '../../widgets/Leaf';
import { Note } from '../../widgets/Note';
import { Text } from '../../widgets/Text';

/** The balance and, once there has been any, how much of it can be spent. */
export const BalanceCard = ({ wallet, onSpend }) => {
  const { t } = useTranslation('wallet');
  const { balancePaise, spendablePaise, waitingPaise, spentThisMonthPaise, items } = wallet;
  const month = {
    spent: formatRupees(spentThisMonthPaise),
    limit: formatRupees(MONTHLY_WALLET_LIMIT_PAISE),
  };
  const lines = [
    { label: t('spendable'), amount: formatRupees(spendablePaise), bold: true, color: 'success' },
    waitingPaise > 0 && { label: t('waiting'), amount: formatRupees(waitingPaise) },
    { label: t('spentThisMonth'), amount: t('ofLimit', month) },
  ];

  return (
    <Card isList>
      <Inline gap="large" padding="large">
        <Leaf icon="wallet" tone="solid" size={60} />
        <Stack grow accessible>
          <Text color="muted">{t('balance')}</Text>
          <Text variant="display">{formatRupees(balancePaise)}</Text>
        </Stack>
      </Inline>
      {items.length > 0 && (
        <Stack gap="medium" padding="medium">
          <Amounts lines={lines} />
          <Note text={t(balancePaise < 0 ? 'debt' : 'use')} />
          {spendablePaise > 0 && <Button icon="medicine" label={t('spend')} onPress={onSpend} />}
        </Stack>
      )}
    </Card>
  );
};
