import { orderCode } from '../../../rules/orders.js';
import { cancelUndelivered } from '../../operations/orders/orderOutcomes.js';
import { findOrderByNumber } from '../../queries/orders.js';
import { refuse } from '../Refusal.js';

export const command = {
  name: 'cancel-order',
  operands: ['NUMBER'],
  summary: 'Cancel and refund an order that its pharmacy has left open. `check` lists them.',
  run: async (context, [typed]) => {
    const [, number] = typed.match(/^(?:K-?)?(\d{1,15})$/i) ?? [];
    const order = number && (await findOrderByNumber(context.database, number));
    if (!order) refuse(`"${typed}" is not an order’s number.`);

    await cancelUndelivered(context, order);
    context.console.log(
      `${orderCode(order.number)} is cancelled. A running server sends its refund.`
    );
    return 0;
  },
};
