import { NOTICE_KINDS } from '../../rules/notices.js';
import {
  anyObject,
  boolean,
  done,
  id,
  input,
  instant,
  integer,
  listOf,
  oneOf,
  output,
  paging,
} from '../http/schemas.js';
import { listNotices, markNoticesRead } from '../queries/notices.js';

const notice = output({
  id,
  kind: oneOf(Object.keys(NOTICE_KINDS)),
  details: anyObject,
  read: boolean,
  createdAt: instant,
});

export const routes = [
  {
    method: 'GET',
    url: '/notices',
    summary: 'The caller’s notices, newest first',
    roles: ['patient'],
    query: input({}, paging),
    response: listOf(notice, { unreadCount: integer }),
    handle: ({ database }, { caller, query }) => listNotices(database, caller.id, query),
  },
  {
    method: 'POST',
    url: '/notices/read',
    summary: 'Mark a notice and all before it as read',
    roles: ['patient'],
    body: input({ upToId: id }),
    response: done,
    handle: async ({ database }, { caller, body }) => {
      await markNoticesRead(database, caller.id, body.upToId);
      return { ok: true };
    },
  },
];
