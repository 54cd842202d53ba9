import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { lineListedPaise, lineTotalPaise } from '../../../rules/pricing';
import { formatRupees } from '../../localization/formatRupees';
import { dotted } from '../../utilities/dotted';
import { Amounts } from '../../widgets/Amounts';
import { Inline, Stack } from '../../widgets/Layout';
import { MedicineName } from '../../widgets/MedicineName';
import { RefundStatus } from '../../widgets/RefundProgress';
import { StatusTag } from '../../widgets/StatusTag';
import { TableHead, TableRow } from '../../widgets/Table';
import { Meta, Text } from '../../widgets/Text';
import { useIsTablet } from '../../widgets/useIsTablet';

const Item = ({ item }) => {
  const { t } = useTranslation('pharmacy');
  return (
    <Stack style={styles.item}>
      <MedicineName bold medicine={item} />
      <Meta>{dotted(item.strength, item.packSize, item.monthly && t('monthly'))}</Meta>
    </Stack>
  );
};

/** An order's lines and sums. */
export const PackingList = ({ order }) => {
  const { t } = useTranslation('pharmacy');
  const isTablet = useIsTablet();
  const [refund] = order.refunds;
  const figures = (name, width, cell) => ({
    title: t(`columns.${name}`),
    width,
    cell,
    isNumber: true,
  });
  const columns = [
    { title: t('columns.item'), cell: item => <Item item={item} /> },
    figures('qty', 40, ({ qty }) => <Text bold>{qty}</Text>),
    isTablet && figures('mrp', 72, item => formatRupees(lineListedPaise(item))),
    isTablet && figures('off', 36, item => `${item.discountPct}%`),
    figures('total', 88, item => <Text variant="h4">{formatRupees(lineTotalPaise(item))}</Text>),
  ];
  const sums = [
    { label: t('medicines:bill.atMrp'), amount: formatRupees(order.subtotalPaise) },
    {
      label: t('sums.discount'),
      amount: formatRupees(-order.discountPaise),
      bold: true,
      color: 'success',
    },
    { label: t('medicines:bill.delivery'), amount: formatRupees(order.deliveryPaise) },
  ];

  return (
    <>
      <TableHead columns={columns} />
      {order.items.map((item, index) => (
        <TableRow key={index} columns={columns} row={item} index={index} />
      ))}
      <Divider bold />
      <Inline gap="huge" padding="medium">
        <Stack grow>
          <Amounts lines={sums} />
        </Stack>
        <Stack align="flex-end" gap="tiny" grow={isTablet}>
          <Text variant="h1">{formatRupees(order.totalPaise)}</Text>
          {refund ? (
            <RefundStatus status={refund.status} />
          ) : (
            <StatusTag tone="success" icon="check" label={t('paidOnline')} />
          )}
        </Stack>
      </Inline>
    </>
  );
};

const styles = StyleSheet.create({
  item: { alignSelf: 'stretch' },
});
