import { useTranslation } from 'react-i18next';

import { NOTICE_KINDS } from '../../../rules/notices';
import { orderCode } from '../../../rules/orders';
import { formatRupees } from '../../localization/formatRupees';
import { useFormat } from '../../localization/useFormat';
import { Card } from '../../widgets/Card';
import { Inline } from '../../widgets/Layout';
import { Leaf } from '../../widgets/Leaf';
import { Row } from '../../widgets/Row';
import { StatusTag } from '../../widgets/StatusTag';
import { Text } from '../../widgets/Text';

const TOPIC_LOOKS = {
  orders: { icon: 'delivery', tone: 'primary' },
  refills: { icon: 'monthly', tone: 'primary' },
  money: { icon: 'money', tone: 'success' },
  bookings: { icon: 'bookings', tone: 'info' },
  reminders: { icon: 'clock', tone: 'warn' },
  documents: { icon: 'report', tone: 'info' },
};
const SETBACK = /_(rejected|cancelled|unpaid|failed|late|reversed)$/;

export const NoticeCard = ({ notice: { kind, details, createdAt }, now, isNew, onPress }) => {
  const { t } = useTranslation('notices');
  const format = useFormat();
  // A newer server may send a kind that this release has no words for.
  if (!NOTICE_KINDS[kind]) return null;

  const { icon, tone } = TOPIC_LOOKS[NOTICE_KINDS[kind].topic];
  const values = {
    order: orderCode(details.orderNumber),
    amount: formatRupees(details.amountPaise ?? 0),
    when: details.start && format.dayAndTime(details.start),
    context: details.type,
  };

  return (
    <Card isList>
      <Row
        leading={<Leaf size={40} icon={icon} tone={SETBACK.test(kind) ? 'danger' : tone} />}
        title={t(`kinds.${kind}.title`, values)}
        subtitle={t(`kinds.${kind}.text`, values)}
        onPress={onPress}
      >
        <Inline>
          <Text variant="caption" color="muted">
            {format.moment(createdAt, now)}
          </Text>
          {isNew && <StatusTag tone="warn" label={t('new')} />}
        </Inline>
      </Row>
    </Card>
  );
};
