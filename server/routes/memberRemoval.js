import { done } from '../http/schemas.js';
import { removeMember } from '../operations/members/removeMember.js';

export const routes = [
  {
    method: 'DELETE',
    url: '/members/:id',
    summary: 'Delete a family member, with their records and files',
    roles: ['patient'],
    response: done,
    handle: (context, { caller, params }) => removeMember(context, caller, params.id),
  },
];
