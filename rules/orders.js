import { Problem } from './Problem.js';
import { DAY, HOUR, MINUTE } from './time.js';

export const UNPAID_ORDER_LIFETIME = 20 * MINUTE;
export const UNANSWERED_ORDER_LIFETIME = 24 * HOUR;
export const REFILL_AFTER = 25 * DAY;
export const REFILL_STAYS_DUE = 30 * DAY;
export const MAX_ORDER_ADDRESS_LENGTH = 500;

/** Each status, with who may move an order there, and from where. */
const MOVES = {
  pending_payment: {},
  placed: { system: ['pending_payment'] },
  accepted: { partner: ['placed'] },
  out_for_delivery: { partner: ['accepted'] },
  delivered: { partner: ['out_for_delivery'] },
  rejected: { partner: ['placed'] },
  cancelled: {
    patient: ['placed'],
    partner: ['accepted', 'out_for_delivery'],
    system: ['pending_payment', 'placed', 'accepted', 'out_for_delivery'],
  },
};

export const ORDER_STATUSES = Object.keys(MOVES);
export const OPEN_ORDER_STATUSES = MOVES.cancelled.system;
export const DELIVERY_STEPS = ['placed', 'accepted', 'out_for_delivery', 'delivered'];

/** The groups that a list of orders is filtered by. */
export const ORDER_STAGES = {
  new: ['pending_payment', 'placed'],
  active: ['accepted', 'out_for_delivery'],
  closed: ['delivered', 'rejected', 'cancelled'],
};

export const isOpenOrder = ({ status }) => OPEN_ORDER_STATUSES.includes(status);

export const isUnfulfilled = ({ status }) => status === 'rejected' || status === 'cancelled';

export const canMoveOrder = (from, to, role) => MOVES[to][role]?.includes(from) ?? false;

export const assertOrderMove = (from, to, role) => {
  if (!MOVES[to][role]) throw new Problem('wrong_role');
  if (!canMoveOrder(from, to, role)) throw new Problem('order_move_refused', { status: from });
};

/** What people say on the phone. */
export const orderCode = number => `K-${number}`;
