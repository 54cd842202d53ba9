import { useTranslation } from 'react-i18next';

import { isUnfulfilled, orderCode } from '../../../rules/orders';
import { useFormat } from '../../localization/useFormat';
import { AppFrame } from '../../widgets/AppFrame';
import { Bill } from '../../widgets/Bill';
import { Loaded, shownData } from '../../widgets/Loaded';
import { Callout } from '../../widgets/Note';
import { PageScroll } from '../../widgets/PageScroll';
import { RefundProgress } from '../../widgets/RefundProgress';
import { OrderActions } from './OrderActions';
import { OrderProgress } from './OrderProgress';
import { PayNow } from './PayNow';
import { PharmacyFacts } from './PharmacyFacts';
import { useLiveOrder } from './useLiveOrder';

const totalKeyOf = order => {
  if (isUnfulfilled(order)) return 'total';
  return order.placedAt ? 'paid' : 'toPay';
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
          {({ refunds, refillAt, walletPaise }) => (
            <>
              <OrderProgress order={order} />
              <RefundProgress refunds={refunds} />
              {refillAt && (
                <Callout icon="monthly" text={t('refill', { date: format.dayMonth(refillAt) })} />
              )}
              <PharmacyFacts order={order} />
              <Bill
                itemised
                bill={order}
                walletPaise={walletPaise}
                totalLabel={t(totalKeyOf(order))}
              />
            </>
          )}
        </Loaded>
      </PageScroll>
    </AppFrame>
  );
};
