import { Readable } from 'node:stream';

import { ROLES } from '../../rules/accounts.js';
import { found } from '../../rules/Problem.js';
import { extensionOf } from '../../rules/recordFiles.js';
import { COPIES } from '../../rules/records.js';
import { ANYONE } from '../http/guardRoutes.js';
import {
  input,
  instant,
  integer,
  listOf,
  nullable,
  oneOf,
  output,
  string,
  text,
} from '../http/schemas.js';
import { makeLink, openLink } from '../operations/records/links.js';
import { listReads } from '../queries/recordReads.js';
import { findRecordFor } from '../queries/records.js';

const read = output({
  role: string,
  name: nullable(string),
  partnerName: nullable(string),
  at: instant,
  times: integer,
});

export const routes = [
  {
    method: 'GET',
    url: '/records/:id/link',
    summary: 'A five-minute link to a record’s original, a copy fit to view, or its thumbnail',
    roles: ROLES,
    query: input({}, { copy: { ...oneOf(COPIES), default: 'original' } }),
    response: output({ url: string, mime: string, expiresAt: instant }),
    handle: (context, { caller, params, query }) =>
      makeLink(context, caller, params.id, query.copy),
  },
  {
    method: 'GET',
    url: '/files',
    summary: 'The file that a record’s link leads to',
    roles: ANYONE,
    query: input({ token: text(1000) }),
    options: { exposeHeadRoute: false },
    handle: async (context, { query }, reply) => {
      const { mime, length, content } = await openLink(context, query.token);
      if (length) reply.header('content-length', length);
      return reply
        .type(mime)
        .header('content-disposition', `attachment; filename="record.${extensionOf(mime)}"`)
        .send(Readable.from(content, { objectMode: false }));
    },
  },
  {
    method: 'GET',
    url: '/records/:id/reads',
    summary: 'Who opened a record: a line for each reader and day, latest first',
    roles: ['patient'],
    response: listOf(read),
    handle: async ({ database, clock }, { caller, params }) => {
      found(await findRecordFor(database, caller, params.id, clock.now()));
      return { items: await listReads(database, params.id), next: null };
    },
  },
];
