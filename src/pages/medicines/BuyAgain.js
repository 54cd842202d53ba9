import { useTranslation } from 'react-i18next';

import { useRepeatOrdersQuery } from '../../api/orders';
import { useOrderAgain } from '../../hooks/useOrderAgain';
import { useFormat } from '../../localization/useFormat';
import { dotted } from '../../utilities/dotted';
import { Card } from '../../widgets/Card';
import { Inline } from '../../widgets/Layout';
import { Leaf } from '../../widgets/Leaf';
import { Row } from '../../widgets/Row';
import { StatusTag } from '../../widgets/StatusTag';
import { Meta, Text } from '../../widgets/Text';

/** Past orders, due refills first. One tap leads to checkout. */
export const BuyAgain = () => {
  const { t } = useTranslation('medicines', { keyPrefix: 'again' });
  const format = useFormat();
  const orderAgain = useOrderAgain();
  const { data: orders = [] } = useRepeatOrdersQuery();
  if (orders.length === 0) return null;

  return (
    <Card isList title={t('title')}>
      {orders.map(order => {
        const names = order.items.map(({ name }) => name).join(', ');
        return (
          <Row
            key={order.id}
            aria-label={dotted(t('label', { names }), order.refillDue && t('due'))}
            leading={<Leaf size={40} icon={order.refillDue ? 'monthly' : 'history'} />}
            title={
              <Text bold numberOfLines={2}>
                {names}
              </Text>
            }
            onPress={() => orderAgain(order)}
          >
            <Inline wrap>
              <Meta>
                {dotted(
                  order.member && format.firstName(order.member),
                  format.dayMonth(order.createdAt)
                )}
              </Meta>
              {order.refillDue && <StatusTag tone="warn" label={t('due')} />}
            </Inline>
          </Row>
        );
      })}
    </Card>
  );
};
