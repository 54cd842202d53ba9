import {
  boolean,
  id,
  instant,
  integer,
  nullable,
  number,
  output,
  string,
} from '../../http/schemas.js';
import { place } from './place.js';

export const nextSlot = nullable(output({ id, start: instant, mode: string }));

export const doctor = output({
  id,
  userId: nullable(id),
  name: string,
  specialty: string,
  registrationNo: string,
  qualifications: nullable(string),
  practisingSince: nullable(integer),
  partnerId: nullable(id),
  partner: nullable(output({ id, cityId: string, offer: boolean, ...place })),
  feePaise: integer,
  cashbackPaise: integer,
  teleFeePaise: integer,
  teleEnabled: boolean,
  availableNow: boolean,
  distanceKm: nullable(number),
  nextSlot,
});
