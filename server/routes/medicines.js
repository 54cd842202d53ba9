import { MAX_ORDER_LINES } from '../../rules/medicines.js';
import {
  arrayOf,
  boolean,
  id,
  input,
  integer,
  listOf,
  nullable,
  number,
  output,
  position,
  string,
} from '../http/schemas.js';
import { comparePharmacies, describeMedicine } from '../operations/catalogue/compareMedicines.js';
import { priceOrder } from '../operations/orders/quoteOrder.js';
import { searchCity } from '../operations/search/searchCity.js';
import { MEDICINES } from '../queries/catalogues.js';
import { offers, resultsOf, searching } from './shapes/catalogue.js';
import { billFields, medicineFacts, wantedItems } from './shapes/orderItems.js';

const medicine = { id, ...medicineFacts, offers };
const pharmacy = output({ id, name: string, locality: nullable(string), distanceKm: number });
const idList = {
  type: 'string',
  pattern: `^[0-9a-f-]{36}(,[0-9a-f-]{36}){0,${MAX_ORDER_LINES - 1}}$`,
};

export const routes = [
  {
    method: 'GET',
    url: '/medicines',
    summary: 'Search by brand, salt or strength, with prices in the caller’s city',
    roles: ['patient'],
    query: input({}, searching),
    response: resultsOf(medicine),
    handle: (context, { caller, query }) => searchCity(context, caller, query, MEDICINES),
  },
  {
    method: 'GET',
    url: '/medicines/:id',
    summary: 'A medicine, its pharmacies, and the same salt at a lower price',
    roles: ['patient'],
    query: input({}, position),
    response: output({
      ...medicine,
      pharmacies: arrayOf(pharmacy),
      isFromCentre: boolean,
      alternatives: arrayOf(output({ ...medicine, savingPct: integer })),
    }),
    handle: (context, { caller, params, query }) =>
      describeMedicine(context, caller, params.id, query),
  },
  {
    method: 'GET',
    url: '/pharmacies',
    summary:
      'The city’s licensed pharmacies, and their offers on a comma-separated list of medicines',
    roles: ['patient'],
    query: input({}, { medicineIds: idList, ...position }),
    response: listOf(pharmacy, { medicines: arrayOf(output(medicine)), isFromCentre: boolean }),
    handle: (context, { caller, query }) =>
      comparePharmacies(context, caller, {
        ...query,
        medicineIds: query.medicineIds?.split(',') ?? [],
      }),
  },
  {
    method: 'POST',
    url: '/orders/quote',
    summary: 'Price an order without placing it',
    roles: ['patient'],
    body: input({ partnerId: id, items: wantedItems }),
    response: output({ ...billFields, needsPrescription: boolean }),
    handle: ({ database, clock }, { caller, body }) =>
      priceOrder(database, caller, body, clock.now()),
  },
];
