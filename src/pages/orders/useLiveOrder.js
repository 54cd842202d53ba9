import { isOpenOrder } from '../../../rules/orders';
import { SECOND } from '../../../rules/time';
import { useKnownOrder, useOrderQuery } from '../../api/orders';
import { usePolling } from '../../hooks/usePolling';

const paceFor = order => {
  if (order?.status === 'pending_payment') return 3 * SECOND;
  const isMoving = order && (isOpenOrder(order) || order.refunds.some(({ endedAt }) => !endedAt));
  return isMoving ? 10 * SECOND : 0;
};

/** An order's query, repeated for as long as the order or its money is on the move. */
export const useLiveOrder = id =>
  useOrderQuery(id, usePolling(paceFor(useKnownOrder(id).currentData)));
