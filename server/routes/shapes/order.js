import { ORDER_STATUSES } from '../../../rules/orders.js';
import {
  arrayOf,
  boolean,
  date,
  id,
  instant,
  integer,
  nullable,
  oneOf,
  output,
  string,
} from '../../http/schemas.js';
import { billFields } from './orderItems.js';
import { refunds } from './refunds.js';

export const orderStatus = oneOf(ORDER_STATUSES);

const anyText = nullable(string);

export const order = output({
  id,
  number: integer,
  userId: nullable(id),
  memberId: nullable(id),
  partnerId: id,
  ...billFields,
  walletPaise: integer,
  address: anyText,
  prescriptionRecordId: nullable(id),
  status: orderStatus,
  paymentId: anyText,
  payUrl: anyText,
  payBy: instant,
  createdAt: instant,
  placedAt: nullable(instant),
  refillAt: nullable(instant),
  refillDue: boolean,
  partner: output({ name: string, licenceNo: string, locality: anyText, phone: string }),
  member: nullable(
    output({
      name: anyText,
      relation: string,
      dob: nullable(date),
      sex: anyText,
      phone: anyText,
      allergies: anyText,
    })
  ),
  contact: nullable(output({ name: anyText, phone: string })),
  events: arrayOf(output({ status: orderStatus, byRole: string, reason: anyText, at: instant })),
  refunds,
});
