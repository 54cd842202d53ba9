import { MAX_ORDER_LINES, MAX_PACKS, SALES } from '../../../rules/medicines.js';
import {
  arrayOf,
  boolean,
  id,
  input,
  integer,
  nullable,
  oneOf,
  output,
  string,
  whole,
} from '../../http/schemas.js';

export const medicineFacts = {
  name: string,
  strength: nullable(string),
  packSize: string,
  salt: nullable(string),
  form: nullable(string),
  sale: oneOf(SALES),
  mrpPaise: integer,
};

/** The `items` of a request to price or place an order. */
export const wantedItems = arrayOf(
  input({ medicineId: id, qty: whole(1, MAX_PACKS) }, { monthly: boolean }),
  { minItems: 1, maxItems: MAX_ORDER_LINES }
);

/** The priced `items` and the four sums of a quote or an Order. */
export const billFields = {
  items: arrayOf(
    output({
      medicineId: id,
      qty: integer,
      monthly: boolean,
      discountPct: integer,
      ...medicineFacts,
    })
  ),
  subtotalPaise: integer,
  discountPaise: integer,
  deliveryPaise: integer,
  totalPaise: integer,
};
