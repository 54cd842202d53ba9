import {
  boolean,
  cityId,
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
import { compareLabs } from '../operations/labs/compareLabs.js';
import { nextSlot } from './shapes/doctor.js';
import { distanceFrom, whereabouts } from './shapes/place.js';

const test = output({ id, name: string, kind: string, preparation: nullable(string) });

const labOffer = output({
  partnerId: id,
  partnerName: string,
  mrpPaise: integer,
  discountPct: integer,
  pricePaise: integer,
  offer: boolean,
  distanceKm: number,
  nextSlot,
  ...whereabouts,
});

export const routes = [
  {
    method: 'GET',
    url: '/lab-tests/:id/prices',
    summary: 'A test’s price at each accredited lab of a city, cheapest first, then nearest',
    roles: ['patient'],
    query: input({}, { cityId, ...position }),
    response: listOf(labOffer, { test, distanceFrom }),
    handle: (context, { caller, params, query }) =>
      compareLabs(context, { testId: params.id, cityId: caller.cityId, ...query }),
  },
];
