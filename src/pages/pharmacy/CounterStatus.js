import { useTranslation } from 'react-i18next';

import { OrderStatus } from '../../widgets/OrderStatus';

/** An order's status in the counter's shorter words. */
export const CounterStatus = ({ status }) => {
  const { t } = useTranslation('pharmacy');
  return (
    <OrderStatus status={status} label={t([`statuses.${status}`, `orders:statuses.${status}`])} />
  );
};
