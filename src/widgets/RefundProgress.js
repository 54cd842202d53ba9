import { useTranslation } from 'react-i18next';

import { formatRupees } from '../localization/formatRupees';
import { useFormat } from '../localization/useFormat';
import { Card } from './Card';
import { Inline, Stack } from './Layout';
import { StatusTag } from './StatusTag';
import { Meta, Text } from './Text';

const LOOKS = {
  requested: { tone: 'info', icon: 'clock' },
  processed: { tone: 'success', icon: 'check' },
  failed: { tone: 'danger', icon: 'error' },
};

export const RefundStatus = ({ status }) => {
  const { t } = useTranslation('wallet');
  return <StatusTag label={t(`refund.statuses.${status}`)} {...LOOKS[status]} />;
};

/** Where the money for an order or a teleconsult has got to on its way back. Nothing with no refunds. */
export const RefundProgress = ({ refunds }) => {
  const { t } = useTranslation('wallet', { keyPrefix: 'refund' });
  const format = useFormat();
  if (!refunds?.length) return null;

  return (
    <Card isList>
      {refunds.map(({ id, amountPaise, status, destination, createdAt, endedAt }) => (
        <Stack key={id} gap="tiny" padding="medium">
          <Inline justify="space-between" wrap>
            <RefundStatus status={status} />
            <Text variant="h3">{formatRupees(amountPaise)}</Text>
          </Inline>
          <Meta>
            {t(`notes.${destination === 'wallet' ? destination : status}`, {
              date: format.dayMonth(endedAt ?? createdAt),
            })}
          </Meta>
        </Stack>
      ))}
    </Card>
  );
};
