import { SHARE_DAYS } from '../../rules/records.js';
import {
  boolean,
  id,
  input,
  instant,
  listOf,
  nullable,
  output,
  paging,
  searchText,
  string,
  whole,
} from '../http/schemas.js';
import { revokeShare, shareRecord } from '../operations/shares/shareRecord.js';
import { listOwnDoctors, listShares } from '../queries/shares.js';
import { recordPatient, recordSummary, shareSummary } from './shapes/record.js';

const share = output({
  ...shareSummary,
  recordId: id,
  grantedAt: instant,
  revoked: boolean,
  record: output(recordSummary),
  patient: recordPatient,
});

export const routes = [
  {
    method: 'POST',
    url: '/shares',
    summary: 'Share a record with a doctor, for 30 days unless told otherwise',
    roles: ['patient'],
    body: input({ recordId: id, doctorId: id }, { days: whole(1, SHARE_DAYS.most) }),
    status: 201,
    response: share,
    handle: (context, { caller, body }) => shareRecord(context, caller, body),
  },
  {
    method: 'GET',
    url: '/shares',
    summary:
      'A patient’s shares, or a doctor’s live ones, newest first; `q` is part of a member’s name',
    roles: ['patient', 'doctor'],
    query: input({}, { memberId: id, recordId: id, q: searchText, ...paging }),
    response: listOf(share),
    handle: ({ database, clock }, { caller, query }) =>
      listShares(database, caller, query, clock.now()),
  },
  {
    method: 'DELETE',
    url: '/shares/:id',
    summary: 'Revoke a share, and with it any link already given out',
    roles: ['patient'],
    response: share,
    handle: (context, { caller, params }) => revokeShare(context, caller, params.id),
  },
  {
    method: 'GET',
    url: '/me/doctors',
    summary: 'The doctors whom the family has booked or shared with, latest first',
    roles: ['patient'],
    response: listOf(
      output({ id, name: string, specialty: string, partner: output({ name: nullable(string) }) })
    ),
    handle: async ({ database }, { caller }) => ({
      items: await listOwnDoctors(database, caller.id),
      next: null,
    }),
  },
];
