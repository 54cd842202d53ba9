import { useTranslation } from 'react-i18next';

import { orderCode } from '../../../rules/orders';
import { formatRupees } from '../../localization/formatRupees';
import { useFormat } from '../../localization/useFormat';
import { dotted } from '../../utilities/dotted';
import { Meta, Text } from '../../widgets/Text';
import { useIsTablet } from '../../widgets/useIsTablet';
import { useNow } from '../../widgets/useNow';
import { CounterStatus } from './CounterStatus';

/** Five columns on a tablet, folded into two on a phone. */
export const useOrderColumns = () => {
  const { t } = useTranslation('pharmacy');
  const format = useFormat();
  const now = useNow();
  const isTablet = useIsTablet();

  const when = ({ placedAt }) => format.timeOrDay(placedAt, now);
  const code = ({ number }) => <Text bold>{orderCode(number)}</Text>;
  const patient = ({ member, status }) => (
    <Text bold={status === 'placed'}>{member?.name ?? t('unnamed')}</Text>
  );
  const total = ({ totalPaise }) => <Text variant="h4">{formatRupees(totalPaise)}</Text>;
  const status = order => <CounterStatus status={order.status} />;
  const twoLines = (first, second) => order => (
    <>
      {first(order)}
      {second(order)}
    </>
  );

  if (!isTablet) {
    const codeAndTime = order => <Meta>{dotted(orderCode(order.number), when(order))}</Meta>;
    return [
      { title: t('columns.order'), cell: twoLines(patient, codeAndTime) },
      { title: t('columns.total'), cell: twoLines(total, status), width: 124, isNumber: true },
    ];
  }
  return [
    {
      title: t('columns.order'),
      cell: twoLines(code, order => <Meta>{when(order)}</Meta>),
      width: 84,
    },
    { title: t('common:labels.patient'), cell: patient },
    { title: t('columns.items'), cell: ({ items }) => items.length, width: 48, isNumber: true },
    { title: t('columns.total'), cell: total, width: 84, isNumber: true },
    { title: t('common:labels.status'), cell: status, width: 116 },
  ];
};
