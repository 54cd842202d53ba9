import { useTranslation } from 'react-i18next';

import { fellThrough } from '../../../rules/appointments';
import { formatRupees } from '../../localization/formatRupees';
import { Amounts } from '../../widgets/Amounts';
import { Strip } from '../../widgets/Card';
import { Inline, Stack } from '../../widgets/Layout';
import { StatusTag } from '../../widgets/StatusTag';
import { Text } from '../../widgets/Text';

const PAYMENTS = {
  online: { tone: 'success', icon: 'check' },
  atDesk: { tone: 'info', icon: 'money' },
};

/** What the desk collects. A visit that did not go ahead has nothing to collect. */
export const BookingAmount = ({ booking }) => {
  const { t } = useTranslation('desk', { keyPrefix: 'amount' });
  const { kind, listedPaise, pricePaise, cashbackPaise } = booking;
  if (fellThrough(booking)) return null;

  const payment = kind === 'tele' ? 'online' : 'atDesk';
  const saving = { color: 'success', bold: true };
  const lines = [
    { label: t(kind === 'lab' ? 'listed' : 'fee'), amount: formatRupees(listedPaise) },
    listedPaise > pricePaise && {
      label: t('discount'),
      amount: formatRupees(pricePaise - listedPaise),
      ...saving,
    },
    cashbackPaise > 0 && { label: t('cashback'), amount: formatRupees(cashbackPaise), ...saving },
  ];

  return (
    <>
      <Strip title={t('title')} />
      <Inline gap="huge" padding="medium">
        <Stack grow>
          <Amounts lines={lines} />
        </Stack>
        <Stack gap="tiny" align="flex-end">
          <Text variant="h1">{formatRupees(pricePaise)}</Text>
          <StatusTag label={t(payment)} {...PAYMENTS[payment]} />
        </Stack>
      </Inline>
    </>
  );
};
