import { useTranslation } from 'react-i18next';

import { StatusTag } from './StatusTag';

export const ORDER_LOOKS = {
  pending_payment: { tone: 'warn', icon: 'waiting' },
  placed: { tone: 'warn', icon: 'clock' },
  accepted: { tone: 'info', icon: 'check' },
  out_for_delivery: { tone: 'info', icon: 'delivery' },
  delivered: { tone: 'success', icon: 'checkAll' },
  rejected: { tone: 'danger', icon: 'close' },
  cancelled: { tone: 'neutral', icon: 'block' },
};

export const OrderStatus = ({ status, label }) => {
  const { t } = useTranslation('orders');
  return <StatusTag label={label ?? t(`statuses.${status}`)} {...ORDER_LOOKS[status]} />;
};
