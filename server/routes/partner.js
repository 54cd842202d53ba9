import { MAX_LAB_DISCOUNT_PCT, MAX_PRICE_PAISE } from '../../rules/pricing.js';
import {
  arrayOf,
  boolean,
  changes,
  done,
  id,
  input,
  integer,
  listOf,
  nullable,
  output,
  paging,
  searchText,
  string,
  whole,
} from '../http/schemas.js';
import { setFees, setLabPrice } from '../operations/partners/setPrices.js';
import {
  findPartner,
  listOwnDoctors,
  listOwnLabPrices,
  setPartnerOffer,
} from '../queries/partnerDesk.js';

const fee = whole(0, MAX_PRICE_PAISE);
const fees = { feePaise: fee, teleFeePaise: fee };
const switches = { available: boolean, offer: boolean };

const partner = output({
  id,
  type: string,
  name: string,
  offer: boolean,
  accredited: boolean,
  active: boolean,
});
const doctor = output({ id, name: string, specialty: string, ...fees, weekdays: arrayOf(integer) });
const labPrice = output({
  id,
  name: string,
  kind: string,
  offerAllowed: boolean,
  mrpPaise: nullable(integer),
  discountPct: nullable(integer),
  available: nullable(boolean),
  offer: nullable(boolean),
});

export const routes = [
  {
    method: 'GET',
    url: '/partner',
    summary: 'The partner that the caller works for',
    roles: ['partner'],
    response: partner,
    handle: ({ database }, { caller }) => findPartner(database, caller.partnerId),
  },
  {
    method: 'PATCH',
    url: '/partner',
    summary: "Switch the partner's discounts or cash back on or off",
    roles: ['partner'],
    body: input({ offer: boolean }),
    response: partner,
    handle: ({ database }, { caller, body }) =>
      setPartnerOffer(database, caller.partnerId, body.offer),
  },
  {
    method: 'GET',
    url: '/partner/doctors',
    summary: "The partner's doctors by name, with their fees and working days",
    roles: ['partner'],
    query: input({}, { q: searchText, ...paging }),
    response: listOf(doctor),
    handle: ({ database }, { caller, query }) => listOwnDoctors(database, caller.partnerId, query),
  },
  {
    method: 'PATCH',
    url: '/partner/doctors/:id',
    summary: "Set a doctor's fees; a teleconsult fee of 0 stops teleconsults",
    roles: ['partner'],
    body: changes(fees),
    response: doctor,
    handle: (context, { caller, params, body }) => setFees(context, caller, params.id, body),
  },
  {
    method: 'GET',
    url: '/partner/lab-prices',
    summary: "The lab's tests by name or, with listed=false, those that it could add",
    roles: ['partner'],
    query: input({}, { listed: { ...boolean, default: true }, q: searchText, ...paging }),
    response: listOf(labPrice),
    handle: ({ database }, { caller, query }) =>
      listOwnLabPrices(database, caller.partnerId, query),
  },
  {
    method: 'PUT',
    url: '/partner/lab-prices/:id',
    summary: "Set the lab's price, discount and availability for a test",
    roles: ['partner'],
    body: input(
      { mrpPaise: whole(1, MAX_PRICE_PAISE), discountPct: whole(0, MAX_LAB_DISCOUNT_PCT) },
      switches
    ),
    response: done,
    handle: (context, { caller, params, body }) => setLabPrice(context, caller, params.id, body),
  },
];
