import { found } from '../../rules/Problem.js';
import { done, listOf } from '../http/schemas.js';
import { uploadRoute } from '../http/uploadRoute.js';
import { sendDocument, withdrawDocument } from '../operations/records/sendDocument.js';
import { findVisitFor, listSentDocuments } from '../queries/documents.js';
import { record, recordLabels } from './shapes/record.js';

const STAFF = ['doctor', 'partner', 'concierge'];

export const routes = [
  uploadRoute({
    url: '/appointments/:id/documents',
    summary: 'Send a document into the Records of an appointment’s patient',
    roles: STAFF,
    fields: recordLabels,
    response: record,
    handle: (context, { caller, params }, upload) =>
      sendDocument(context, caller, Object.assign(upload, { appointmentId: params.id })),
  }),
  {
    method: 'GET',
    url: '/appointments/:id/documents',
    summary: 'The documents that the caller, or their desk, sent for an appointment',
    roles: STAFF,
    response: listOf(record),
    handle: async ({ database, clock }, { caller, params }) => {
      found(await findVisitFor(database, caller, params.id));
      return {
        items: await listSentDocuments(database, caller, params.id, clock.now()),
        next: null,
      };
    },
  },
  {
    method: 'DELETE',
    url: '/documents/:id',
    summary: 'Withdraw a document that the caller, or their desk, sent',
    roles: STAFF,
    response: done,
    handle: (context, { caller, params }) => withdrawDocument(context, caller, params.id),
  },
];
