import { ROLES } from '../../rules/accounts.js';
import {
  boolean,
  cityId,
  date,
  input,
  integer,
  listOf,
  oneOf,
  output,
  paging,
  position,
  searchText,
  string,
} from '../http/schemas.js';
import { readDoctor, searchDoctors, searchSpecialties } from '../operations/doctors/findDoctors.js';
import { doctor } from './shapes/doctor.js';
import { distanceFrom } from './shapes/place.js';

const scope = { cityId, mode: oneOf(['in_person', 'tele']) };
const filters = { q: searchText, specialty: searchText, date, availableNow: boolean };

export const routes = [
  {
    method: 'GET',
    url: '/doctors',
    summary: 'Doctors with their next free slot: nearest first within a city, or else by name',
    roles: ROLES,
    query: input({}, { ...scope, ...filters, ...position, ...paging }),
    response: listOf(doctor, { distanceFrom }),
    handle: (context, { caller, query }) => searchDoctors(context, caller, query),
  },
  {
    method: 'GET',
    url: '/doctors/:id',
    summary: 'A doctor’s profile',
    roles: ROLES,
    response: doctor,
    handle: (context, { params }) => readDoctor(context, params.id),
  },
  {
    method: 'GET',
    url: '/specialties',
    summary: 'The specialties that doctors can be found under',
    roles: ['patient'],
    query: input({}, scope),
    response: listOf(output({ name: string, doctors: integer })),
    handle: (context, { caller, query }) => searchSpecialties(context, caller, query),
  },
];
