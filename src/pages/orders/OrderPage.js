import { useTranslation } from 'react-i18next';

import { isUnfulfilled, orderCode } from '../../../rules/orders';
import { formatRupees } from '../../localization/formatRupees';
import { useFormat } from '../../localization/useFormat';
import { shownData } from '../../utilities/shownData';
import { AppFrame } from '../../widgets/AppFrame';
import { Bill } from '../../widgets/Bill';
import { Callout } from '../../widgets/Callout';
import { Loaded } from '../../widgets/Loaded';
import { Note } from '../../widgets/Note';
import { PageScroll } from '../../widgets/PageScroll';
import { RefundProgress } from '../../widgets/RefundProgress';
import { OrderActions } from './OrderActions';
import { OrderProgress } from './OrderProgress';
import { PayNow } from './PayNow';
import { PharmacyFacts } from './PharmacyFacts';
import { useLiveOrder } from './useLiveOrder';

/** What is left to pay or, after that, the order's whole price. */
const OrderBill = ({ order }) => {
  const { t } = useTranslation('orders');
  const { status, walletPaise } = order;
  const isUnpaid = status === 'pending_payment';
  return (
    <>
      {isUnpaid ? (
        <Bill itemised bill={order} walletPaise={walletPaise} totalLabel={t('toPay')} />
      ) : (
        <Bill itemised bill={order} totalLabel={t(isUnfulfilled(order) ? 'total' : 'paid')} />
      )}
      {walletPaise > 0 && (
        <Note
          icon="wallet"
          text={t(isUnpaid ? 'walletHeld' : 'fromWallet', { amount: formatRupees(walletPaise) })}
        />
      )}
    </>
  );
};

export const OrderPage = ({ route }) => {
  const { t } = useTranslation('orders');
  const format = useFormat();
  const query = useLiveOrder(route.params.orderId);
  const order = shownData(query);
  const Footer = order?.status === 'pending_payment' ? PayNow : OrderActions;

  return (
    <AppFrame
      title={order ? t('title', { code: orderCode(order.number) }) : t('untitled')}
      footer={order && <Footer order={order} />}
    >
      <PageScroll>
        <Loaded query={query}>
          {({ refunds, refillAt }) => (
            <>
              <OrderProgress order={order} />
              <RefundProgress refunds={refunds} />
              {refillAt && (
                <Callout
                  icon="monthly"
                  title={t('refill.title', { date: format.dayMonth(refillAt) })}
                  text={t('refill.text')}
                />
              )}
              <PharmacyFacts order={order} />
              <OrderBill order={order} />
            </>
          )}
        </Loaded>
      </PageScroll>
    </AppFrame>
  );
};
