import { useTranslation } from 'react-i18next';

import { orderCode } from '../../../rules/orders';
import { formatRupees } from '../../localization/formatRupees';
import { useFormat } from '../../localization/useFormat';
import { dotted } from '../../utilities/dotted';
import { cardStyles, Strip } from '../../widgets/Card';
import { Inline, Stack } from '../../widgets/Layout';
import { Leaf } from '../../widgets/Leaf';
import { OrderStatus } from '../../widgets/OrderStatus';
import { Tap } from '../../widgets/Tap';
import { Meta, Text } from '../../widgets/Text';

/** One of a patient's orders in a list. */
export const OrderCard = ({ order, now, onPress }) => {
  const { t } = useTranslation('orders');
  const format = useFormat();
  const { number, status, items, member, partner, createdAt, totalPaise } = order;

  return (
    <Tap pressedFill="primarySoft" onPress={onPress} style={cardStyles.card}>
      <Strip
        title={<Text variant="h4">{t('title', { code: orderCode(number) })}</Text>}
        meta={<OrderStatus status={status} />}
      />
      <Inline gap="medium" padding="medium">
        <Leaf icon="medicine" />
        <Stack grow>
          <Text bold numberOfLines={2}>
            {items.map(({ name }) => name).join(', ')}
          </Text>
          <Meta>{partner.name}</Meta>
          <Meta>
            {dotted(member && format.firstName(member), format.relativeDay(createdAt, now))}
          </Meta>
        </Stack>
        <Text variant="h3">{formatRupees(totalPaise)}</Text>
      </Inline>
    </Tap>
  );
};
