import { useTranslation } from 'react-i18next';

import { CASHBACK_PAISE } from '../../../rules/pricing';
import { useWalletInfiniteQuery } from '../../api/wallet';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { formatRupees } from '../../localization/formatRupees';
import { SCREENS } from '../../screenNames';
import { shownData } from '../../utilities/shownData';
import { AppFrame } from '../../widgets/AppFrame';
import { Button } from '../../widgets/Button';
import { EmptyState } from '../../widgets/EmptyState';
import { PagedList } from '../../widgets/PagedList';
import { Heading } from '../../widgets/Text';
import { useNow } from '../../widgets/useNow';
import { BalanceCard } from './BalanceCard';
import { TransactionCard } from './TransactionCard';

/** The screen of the order or appointment behind a transaction. An unpaid teleconsult has neither. */
const causeOf = ({ orderId, appointmentId }) => {
  if (orderId) return [SCREENS.order, { orderId }];
  return appointmentId && [SCREENS.appointment, { appointmentId }];
};

export const WalletPage = ({ navigation: { navigate } }) => {
  const { t } = useTranslation('wallet');
  const now = useNow();
  const query = useWalletInfiniteQuery();
  useRefreshOnReturn(query);
  const wallet = shownData(query)?.pages[0];

  const header = wallet && (
    <>
      <BalanceCard wallet={wallet} onSpend={() => navigate(SCREENS.medicines)} />
      {wallet.items.length > 0 && <Heading variant="h3">{t('history')}</Heading>}
    </>
  );
  const empty = (
    <EmptyState
      icon="cashback"
      tone="success"
      title={t('empty.title')}
      text={t('empty.text', { amount: formatRupees(CASHBACK_PAISE) })}
    >
      <Button
        kind="filled"
        icon="doctor"
        label={t('empty.action')}
        onPress={() => navigate(SCREENS.doctors)}
      />
    </EmptyState>
  );
  const renderItem = txn => {
    const cause = causeOf(txn);
    return <TransactionCard txn={txn} now={now} onPress={cause && (() => navigate(...cause))} />;
  };

  return (
    <AppFrame title={t('tab')}>
      <PagedList query={query} header={header} empty={empty} renderItem={renderItem} />
    </AppFrame>
  );
};
