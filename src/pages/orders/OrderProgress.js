import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DELIVERY_STEPS, isOpenOrder, isUnfulfilled } from '../../../rules/orders';
import { formatRupees } from '../../localization/formatRupees';
import { useFormat } from '../../localization/useFormat';
import { whyEnded } from '../../utilities/whyEnded';
import { cardStyles, Strip } from '../../widgets/Card';
import { Inline, Stack } from '../../widgets/Layout';
import { Leaf } from '../../widgets/Leaf';
import { ORDER_LOOKS } from '../../widgets/OrderStatus';
import { Heading, Meta } from '../../widgets/Text';
import { Timeline } from '../../widgets/Timeline';
import { useNow } from '../../widgets/useNow';

const stateOf = (event, order) => {
  if (isUnfulfilled(event)) return 'failed';
  return event.status === order.status && isOpenOrder(order) ? 'current' : 'done';
};

/** Where an order is, over its timeline. Waiting for payment is a step only while it lasts. */
export const OrderProgress = ({ order }) => {
  const { t } = useTranslation('orders');
  const format = useFormat();
  const now = useNow();
  const { status, events } = order;
  const { icon, tone } = ORDER_LOOKS[status];
  const lastAt = events.at(-1).at;

  const stepOf = event => ({
    state: stateOf(event, order),
    title: t(`statuses.${event.status}`),
    note: isUnfulfilled(event)
      ? whyEnded(event, t)
      : t(`notes.${event.status}`, { amount: formatRupees(order.totalPaise) }),
    time:
      format.date(event.at) === format.date(lastAt)
        ? format.time(event.at)
        : format.moment(event.at, now),
  });
  const past = events.slice(status === 'pending_payment' ? 0 : 1).map(stepOf);
  const ahead = isOpenOrder(order) ? DELIVERY_STEPS.slice(DELIVERY_STEPS.indexOf(status) + 1) : [];
  const toCome = ahead.map(step => ({ state: 'next', title: t(`statuses.${step}`) }));

  return (
    <View style={cardStyles.card}>
      <Strip>
        <Inline grow gap="medium">
          <Leaf icon={icon} tone={isOpenOrder(order) ? 'solid' : tone} />
          <Stack grow aria-live="polite">
            <Heading variant="h2">{t(`statuses.${status}`)}</Heading>
            <Meta>{format.moment(lastAt, now)}</Meta>
          </Stack>
        </Inline>
      </Strip>
      <Stack padding="large">
        <Timeline steps={[...past, ...toCome]} />
      </Stack>
    </View>
  );
};
