import { ROLES } from '../../rules/accounts.js';
import { found } from '../../rules/Problem.js';
import {
  arrayOf,
  boolean,
  changes,
  done,
  id,
  input,
  integer,
  listOf,
  output,
  paging,
  searchText,
  whole,
} from '../http/schemas.js';
import { uploadRoute } from '../http/uploadRoute.js';
import { addRecord } from '../operations/records/addRecord.js';
import { editRecord, removeRecord } from '../operations/records/changeRecord.js';
import { findRecordFor, listChanges, listRecords } from '../queries/records.js';
import { keptRecord, record, recordLabels } from './shapes/record.js';

export const routes = [
  uploadRoute({
    url: '/records',
    summary: 'Upload one JPEG, PNG, HEIC or PDF of up to 20 MB',
    roles: ['patient'],
    fields: { memberId: id, ...recordLabels },
    response: record,
    handle: (context, { caller }, upload) => addRecord(context, caller, upload),
  }),
  {
    method: 'GET',
    url: '/records',
    summary: 'The family’s records, latest date first',
    roles: ['patient'],
    query: input({}, { memberId: id, type: recordLabels.type, q: searchText, ...paging }),
    response: listOf(record),
    handle: ({ database, clock }, { caller, query }) =>
      listRecords(database, caller, query, clock.now()),
  },
  {
    method: 'GET',
    url: '/records/changes',
    summary:
      'Records added or changed after a revision; a lower total than expected shows a deletion',
    roles: ['patient'],
    query: input({}, { since: { ...whole(0, Number.MAX_SAFE_INTEGER), default: 0 } }),
    response: output({
      items: arrayOf(keptRecord),
      revision: integer,
      total: integer,
      hasMore: boolean,
    }),
    handle: ({ database, clock }, { caller, query }) =>
      listChanges(database, caller, query.since, clock.now()),
  },
  {
    method: 'GET',
    url: '/records/:id',
    summary: 'A record that the caller owns, sent, was shared or is dispensing',
    roles: ROLES,
    response: record,
    handle: async ({ database, clock }, { caller, params }) =>
      found(await findRecordFor(database, caller, params.id, clock.now())),
  },
  {
    method: 'PATCH',
    url: '/records/:id',
    summary: 'Change a record’s member, title, type or date',
    roles: ['patient'],
    body: changes({ memberId: id, ...recordLabels }),
    response: record,
    handle: (context, { caller, params, body }) => editRecord(context, caller, params.id, body),
  },
  {
    method: 'DELETE',
    url: '/records/:id',
    summary: 'Delete a record, with its shares and files',
    roles: ['patient'],
    response: done,
    handle: (context, { caller, params }) => removeRecord(context, caller, params.id),
  },
];
