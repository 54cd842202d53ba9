import { TELE_MODES } from '../../../rules/teleconsults.js';
import {
  boolean,
  id,
  instant,
  integer,
  nullable,
  oneOf,
  output,
  string,
} from '../../http/schemas.js';
import { refunds } from './refunds.js';

export const hold = output({
  id,
  status: oneOf(['held', 'booked', 'released']),
  payUrl: nullable(string),
  appointmentId: nullable(id),
  slotId: nullable(id),
  memberId: nullable(id),
  doctorId: id,
  doctor: output({ name: string, specialty: string }),
  start: instant,
  mode: oneOf(TELE_MODES),
  instant: boolean,
  pricePaise: integer,
  walletPaise: integer,
  paymentId: nullable(string),
  expiresAt: instant,
  refunds,
});
