import { checkoutOf, makeOrder } from '../../../support/makeOrders.js';

/** Sets up an order, and a call about it by its patient or its pharmacy. */
const about =
  (partsFor, fields) =>
  async ({ patient, pharmacy, chemist }, role, world) => ({
    as: role === 'partner' ? chemist : patient,
    ...partsFor((await makeOrder(world, patient, pharmacy, fields)).id, role),
  });

export const rules = [
  {
    route: 'POST /orders',
    roles: ['patient'],
    request: async ({ patient, pharmacy }, role, world) => ({
      owned: true,
      body: await checkoutOf(world, patient, pharmacy),
    }),
  },
  { route: 'GET /orders', roles: ['patient', 'partner'], request: about(id => ({ lists: id })) },
  {
    route: 'GET /orders/repeats',
    roles: ['patient'],
    request: about(id => ({ lists: id }), { status: 'delivered' }),
  },
  {
    route: 'GET /orders/:id',
    roles: ['patient', 'partner'],
    request: about(id => ({ owned: true, params: { id } })),
  },
  {
    route: 'POST /orders/:id/status',
    roles: ['patient', 'partner'],
    request: about((id, role) => ({
      owned: true,
      params: { id },
      body: { status: role === 'partner' ? 'accepted' : 'cancelled' },
    })),
  },
];
