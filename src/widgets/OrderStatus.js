import { useTranslation } from 'react-i18next';

import { dotted } from '../utilities/dotted';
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

/** Who rejected or cancelled, in the words of the reader's area, and why. Our own reasons are codes. */
export const whyEnded = ({ byRole, reason }, t) =>
  byRole === 'system'
    ? reason && t(`orders:lapses.${reason}`)
    : dotted(t(`endedBy.${byRole}`), reason);

export const OrderStatus = ({ status, label }) => {
  const { t } = useTranslation('orders');
  return <StatusTag label={label ?? t(`statuses.${status}`)} {...ORDER_LOOKS[status]} />;
};
