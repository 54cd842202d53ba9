import { useTranslation } from 'react-i18next';

import { isOpenOrder, isUnfulfilled, orderCode } from '../../../rules/orders';
import { useOrderQuery } from '../../api/orders';
import { usePolling } from '../../hooks/usePolling';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { useFormat } from '../../localization/useFormat';
import { dotted } from '../../utilities/dotted';
import { shownData } from '../../utilities/shownData';
import { whyEnded } from '../../utilities/whyEnded';
import { Callout } from '../../widgets/Callout';
import { DetailPane } from '../../widgets/DetailPane';
import { Divided } from '../../widgets/Divided';
import { Stack } from '../../widgets/Layout';
import { Loaded } from '../../widgets/Loaded';
import { ORDER_LOOKS } from '../../widgets/OrderStatus';
import { useNow } from '../../widgets/useNow';
import { CounterActions } from './CounterActions';
import { CounterStatus } from './CounterStatus';
import { CustomerFacts } from './CustomerFacts';
import { PackingList } from './PackingList';
import { Prescription } from './Prescription';

/** How a closed order ended. */
const Outcome = ({ order: { status, events }, now }) => {
  const { t } = useTranslation('pharmacy');
  const format = useFormat();
  const event = events.at(-1);
  return (
    <Stack padding="medium">
      <Callout
        {...ORDER_LOOKS[status]}
        title={dotted(t(`orders:statuses.${status}`), format.moment(event.at, now))}
        text={isUnfulfilled(event) && whyEnded(event, t)}
      />
    </Stack>
  );
};

/** All that the counter needs to fill one order. */
export const OrderPane = ({ id, onClose }) => {
  const { t } = useTranslation('orders');
  const format = useFormat();
  const now = useNow();
  const query = useOrderQuery(id, usePolling());
  useRefreshOnReturn(query);
  const order = shownData(query);
  const frame = order && {
    title: t('title', { code: orderCode(order.number) }),
    tag: <CounterStatus status={order.status} />,
    meta: format.moment(order.placedAt, now),
    footer: isOpenOrder(order) && <CounterActions order={order} />,
  };

  return (
    <DetailPane title={t('untitled')} onClose={onClose} {...frame}>
      <Loaded query={query}>
        {({ prescriptionRecordId: recordId }) => (
          <Divided>
            {!isOpenOrder(order) && <Outcome order={order} now={now} />}
            <CustomerFacts order={order} now={now} />
            {recordId && !isUnfulfilled(order) && <Prescription recordId={recordId} />}
            <PackingList order={order} />
          </Divided>
        )}
      </Loaded>
    </DetailPane>
  );
};
