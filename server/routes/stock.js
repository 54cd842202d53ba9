import { MAX_PRICE_PAISE } from '../../rules/pricing.js';
import {
  boolean,
  changes,
  id,
  input,
  integer,
  listOf,
  nullable,
  output,
  whole,
} from '../http/schemas.js';
import { changeStock, searchStock } from '../operations/catalogue/keepStock.js';
import { searching } from './shapes/catalogue.js';
import { medicineFacts } from './shapes/orderItems.js';

const stock = output({
  medicineId: id,
  ...medicineFacts,
  catalogueMrpPaise: integer,
  listed: boolean,
  available: boolean,
});

export const routes = [
  {
    method: 'GET',
    url: '/stock',
    summary: 'A pharmacy’s own stock; a search also finds what it could add',
    roles: ['partner'],
    query: input({}, { available: boolean, ...searching }),
    response: listOf(stock),
    handle: (context, { caller, query }) => searchStock(context, caller, query),
  },
  {
    method: 'PATCH',
    url: '/stock/:medicineId',
    summary:
      'List a medicine, or change its availability or printed MRP; null is the catalogue’s MRP',
    roles: ['partner'],
    body: changes({ available: boolean, mrpPaise: nullable(whole(1, MAX_PRICE_PAISE)) }),
    response: stock,
    handle: (context, { caller, params, body }) =>
      changeStock(context, caller, params.medicineId, body),
  },
];
