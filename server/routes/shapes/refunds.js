import { arrayOf, id, instant, integer, nullable, oneOf, output } from '../../http/schemas.js';

export const refunds = arrayOf(
  output({
    id,
    amountPaise: integer,
    status: oneOf(['requested', 'processed', 'failed']),
    destination: oneOf(['processor', 'wallet']),
    createdAt: instant,
    endedAt: nullable(instant),
  })
);
