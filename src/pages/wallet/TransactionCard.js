import { useTranslation } from 'react-i18next';

import { orderCode } from '../../../rules/orders';
import { msUntil } from '../../../rules/time';
import { formatRupees } from '../../localization/formatRupees';
import { useFormat } from '../../localization/useFormat';
import { Card } from '../../widgets/Card';
import { Leaf } from '../../widgets/Leaf';
import { Row } from '../../widgets/Row';
import { Meta, Text } from '../../widgets/Text';

const LOOKS = {
  opd_cashback: { icon: 'cashback', tone: 'success' },
  reversal: { icon: 'history', tone: 'danger' },
  spent: { icon: 'cart', tone: 'primary' },
  returned: { icon: 'refund', tone: 'info' },
};

export const TransactionCard = ({ txn, now, onPress }) => {
  const { t } = useTranslation('wallet');
  const format = useFormat();
  const { reason, amountPaise, orderNumber, doctorName, spendableAt, createdAt } = txn;
  const isCredit = amountPaise > 0;
  const isWaiting = reason === 'opd_cashback' && msUntil(spendableAt, now) > 0;
  const cause = orderNumber ? t('orders:title', { code: orderCode(orderNumber) }) : doctorName;

  return (
    <Card isList>
      <Row
        leading={<Leaf size={40} {...LOOKS[reason]} />}
        title={t(`reasons.${reason}`)}
        subtitle={cause ?? t('teleconsult')}
        trailing={
          <Text variant="h3" color={isCredit ? 'success' : 'ink'}>
            {isCredit && '+'}
            {formatRupees(amountPaise)}
          </Text>
        }
        onPress={onPress}
      >
        <Meta color={isWaiting ? 'warn' : 'muted'}>
          {isWaiting
            ? t('unlocks', { when: format.timeOrDay(spendableAt, now) })
            : format.moment(createdAt, now)}
        </Meta>
      </Row>
    </Card>
  );
};
