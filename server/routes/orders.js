import { MAX_ORDER_ADDRESS_LENGTH, ORDER_STAGES } from '../../rules/orders.js';
import {
  boolean,
  id,
  input,
  integer,
  listOf,
  nullable,
  oneOf,
  output,
  paging,
  reason,
  searchText,
  text,
} from '../http/schemas.js';
import { changeOrderStatus } from '../operations/orders/changeOrderStatus.js';
import { placeOrder } from '../operations/orders/placeOrder.js';
import { listOrders, listRepeats, readOrder } from '../operations/orders/readOrders.js';
import { order, orderStatus } from './shapes/order.js';
import { wantedItems } from './shapes/orderItems.js';

export const routes = [
  {
    method: 'POST',
    url: '/orders',
    summary: 'Order medicines at the total that the user saw, and get the link that pays for them',
    roles: ['patient'],
    body: input(
      {
        partnerId: id,
        items: wantedItems,
        memberId: id,
        address: text(MAX_ORDER_ADDRESS_LENGTH),
        totalPaise: integer,
      },
      { prescriptionRecordId: nullable(id), useWallet: boolean }
    ),
    status: 201,
    response: order,
    handle: (context, { caller, body }) => placeOrder(context, caller, body),
  },
  {
    method: 'GET',
    url: '/orders',
    summary: 'A patient’s orders, or those placed with a pharmacy, newest first',
    roles: ['patient', 'partner'],
    query: input(
      {},
      { stage: oneOf(Object.keys(ORDER_STAGES)), memberId: id, q: searchText, ...paging }
    ),
    response: listOf(order, {
      counts: output({ all: integer, new: integer, active: integer, closed: integer }),
    }),
    handle: (context, { caller, query }) => listOrders(context, caller, query),
  },
  {
    method: 'GET',
    url: '/orders/repeats',
    summary: 'Delivered orders to buy again, those due a refill first',
    roles: ['patient'],
    response: listOf(order),
    handle: (context, { caller }) => listRepeats(context, caller),
  },
  {
    method: 'GET',
    url: '/orders/:id',
    summary: 'One order. While it is unpaid, the processor is asked first',
    roles: ['patient', 'partner'],
    response: order,
    handle: (context, { caller, params }) => readOrder(context, caller, params.id),
  },
  {
    method: 'POST',
    url: '/orders/:id/status',
    summary: 'Move an order on. Rejecting or cancelling it refunds it',
    roles: ['patient', 'partner'],
    body: input({ status: orderStatus }, { reason }),
    response: order,
    handle: (context, { caller, params, body }) =>
      changeOrderStatus(context, caller, params.id, body),
  },
];
