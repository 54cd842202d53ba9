import {
  APPOINTMENT_KINDS,
  APPOINTMENT_STATUSES,
  CONCIERGE_TASK_TYPES,
} from '../../../rules/appointments.js';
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
import { place } from './place.js';
import { refunds } from './refunds.js';

export const appointmentStatus = oneOf(APPOINTMENT_STATUSES);

export const reminder = output({ id, appointmentId: id, sendAt: instant, sent: boolean });

const event = output({
  id,
  status: appointmentStatus,
  byRole: string,
  reason: nullable(string),
  at: instant,
  previousStart: nullable(instant),
});

const task = output({
  id,
  type: oneOf(CONCIERGE_TASK_TYPES),
  status: string,
  agentId: nullable(id),
  agentName: nullable(string),
  doneAt: nullable(instant),
});

const member = output({
  name: nullable(string),
  relation: string,
  dob: nullable(date),
  sex: nullable(string),
  phone: nullable(string),
  allergies: nullable(string),
});

export const appointment = output({
  id,
  userId: nullable(id),
  memberId: nullable(id),
  kind: oneOf(APPOINTMENT_KINDS),
  mode: string,
  slotId: nullable(id),
  start: instant,
  endsAt: instant,
  doctorId: nullable(id),
  labTestId: nullable(id),
  partnerId: nullable(id),
  listedPaise: integer,
  pricePaise: integer,
  cashbackPaise: integer,
  status: appointmentStatus,
  callRoom: nullable(string),
  paymentId: nullable(string),
  reason: nullable(string),
  instant: boolean,
  doctorJoinedAt: nullable(instant),
  patientJoinedAt: nullable(instant),
  createdAt: instant,
  member: nullable(member),
  contact: nullable(output({ name: nullable(string), phone: string })),
  doctor: nullable(output({ name: string, specialty: string, registrationNo: string })),
  labTest: nullable(output({ name: string, kind: string, preparation: nullable(string) })),
  partner: nullable(output(place)),
  events: arrayOf(event),
  tasks: arrayOf(task),
  reminders: arrayOf(reminder),
  refunds,
  documents: arrayOf(output({ id, type: string, createdAt: instant })),
});
