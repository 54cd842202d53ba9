import { ROLES } from '../../../rules/accounts.js';
import {
  arrayOf,
  boolean,
  id,
  instant,
  nullable,
  oneOf,
  output,
  string,
} from '../../http/schemas.js';

export const user = output({
  id,
  phone: string,
  name: nullable(string),
  role: oneOf(ROLES),
  cityId: nullable(string),
  cityPicked: boolean,
  partnerId: nullable(id),
  partner: nullable(
    output({ id, type: string, name: string, locality: nullable(string), cityName: string })
  ),
  doctorId: nullable(id),
  language: string,
  email: nullable(string),
  muted: arrayOf(string),
  createdAt: instant,
  deletionRequestedAt: nullable(instant),
});
