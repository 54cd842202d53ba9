import { MAX_TITLE_LENGTH, RECORD_TYPES } from '../../../rules/records.js';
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
  text,
} from '../../http/schemas.js';

/** What is said of a file when it is uploaded. */
export const recordLabels = { title: text(MAX_TITLE_LENGTH), type: oneOf(RECORD_TYPES), date };

export const recordSummary = {
  id,
  memberId: id,
  ...recordLabels,
  mime: string,
  sizeBytes: integer,
  hasPreview: boolean,
};

export const recordPatient = output({
  id,
  name: nullable(string),
  dob: nullable(date),
  sex: nullable(string),
});

export const shareSummary = { id, doctorId: id, doctorName: string, expiresAt: instant };

/** As much as its owner's phone keeps of a record. */
export const keptRecord = output({
  ...recordSummary,
  senderName: nullable(string),
  revision: integer,
  shares: arrayOf(output(shareSummary)),
});

/** The owner gets its live `shares`, and staff get its `patient`. */
export const record = output({
  ...keptRecord.properties,
  ownerId: id,
  fileKey: string,
  appointmentId: nullable(id),
  createdAt: instant,
  patient: recordPatient,
});
