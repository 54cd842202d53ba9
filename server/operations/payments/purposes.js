import { lapseOrder, placePaidOrder } from '../orders/orderOutcomes.js';
import { bookPaidHold, releaseHold } from '../teleconsults/holdOutcomes.js';

/**
 * What a charge can pay for. `fulfil` says whether the customer got it, `release` lets it go
 * unpaid, and the description is all that the processor learns.
 */
export const PURPOSES = {
  order: { description: 'Kushal order', fulfil: placePaidOrder, release: lapseOrder },
  teleconsult: { description: 'Kushal booking', fulfil: bookPaidHold, release: releaseHold },
};
