import { useTranslation } from 'react-i18next';

import {
  lineDiscountPaise,
  lineTotalPaise,
  MONTHLY_DISCOUNT_PCT,
  REGULAR_DISCOUNT_PCT,
  sumOf,
} from '../../rules/pricing';
import { formatRupees } from '../localization/formatRupees';
import { Amounts } from './Amounts';
import { Card, Strip } from './Card';
import { Inline } from './Layout';
import { Meta, Text } from './Text';

const deduction = (label, paise) =>
  paise > 0 && { label, amount: formatRupees(-paise), color: 'success', bold: true };

/** The bill of a quote or an order: by kind of discount or, when `itemised`, by medicine. */
export const Bill = ({ bill, totalLabel, itemised, walletPaise = 0 }) => {
  const { t } = useTranslation('medicines', { keyPrefix: 'bill' });
  const discountLine = (name, percent) => {
    const items = bill.items.filter(({ discountPct }) => discountPct === percent);
    return deduction(t(name, { percent }), sumOf(items, lineDiscountPaise));
  };
  const itemLine = item => ({
    label: t(item.monthly ? 'monthlyItem' : 'item', { name: item.name, qty: item.qty }),
    amount: formatRupees(lineTotalPaise(item)),
  });
  const lines = itemised
    ? bill.items.map(itemLine)
    : [
        { label: t('atMrp'), amount: formatRupees(bill.subtotalPaise) },
        discountLine('monthlyDiscount', MONTHLY_DISCOUNT_PCT),
        discountLine('regularDiscount', REGULAR_DISCOUNT_PCT),
      ];

  const total = (
    <Strip>
      <Inline grow wrap align="baseline">
        <Text variant="h4">{totalLabel}</Text>
        <Meta bold color="success">
          {bill.discountPaise > 0 && t('saving', { amount: formatRupees(bill.discountPaise) })}
        </Meta>
      </Inline>
      <Text variant="h2">{formatRupees(bill.totalPaise - walletPaise)}</Text>
    </Strip>
  );

  return (
    <Card foot={total}>
      <Amounts
        lines={[
          ...lines,
          { label: t('delivery'), amount: formatRupees(bill.deliveryPaise) },
          deduction(t('wallet'), walletPaise),
        ]}
      />
    </Card>
  );
};
