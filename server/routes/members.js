import { MAX_NAME_LENGTH } from '../../rules/accounts.js';
import { HEIGHT_CM, MAX_ALLERGIES_LENGTH, RELATIONS, SEXES } from '../../rules/members.js';
import {
  between,
  changes,
  cityId,
  date,
  done,
  id,
  input,
  listOf,
  nullable,
  oneOf,
  output,
  text,
} from '../http/schemas.js';
import { removeMember } from '../operations/members/removeMember.js';
import { addMember, editMember } from '../operations/members/saveMember.js';
import { listMembers } from '../queries/members.js';

const name = text(MAX_NAME_LENGTH);
const relation = oneOf(RELATIONS);
const details = {
  dob: nullable(date),
  sex: nullable(oneOf(SEXES)),
  heightCm: nullable(between(HEIGHT_CM.min, HEIGHT_CM.max)),
  cityId: nullable(cityId),
  phone: nullable(text(30)),
  allergies: nullable(text(MAX_ALLERGIES_LENGTH)),
};
const member = output({ id, ownerId: id, name: nullable(name), relation, ...details });

export const routes = [
  {
    method: 'GET',
    url: '/members',
    summary: 'The family, self first',
    roles: ['patient'],
    response: listOf(member),
    handle: async ({ database }, { caller }) => ({
      items: await listMembers(database, caller.id),
      next: null,
    }),
  },
  {
    method: 'POST',
    url: '/members',
    summary: 'Add a family member',
    roles: ['patient'],
    body: input({ name, relation }, details),
    status: 201,
    response: member,
    handle: (context, { caller, body }) => addMember(context, caller, body),
  },
  {
    method: 'PATCH',
    url: '/members/:id',
    summary: 'Change a family member; null clears a field',
    roles: ['patient'],
    body: changes({ name, relation, ...details }),
    response: member,
    handle: (context, { caller, params, body }) => editMember(context, caller, params.id, body),
  },
  {
    method: 'DELETE',
    url: '/members/:id',
    summary: 'Delete a family member, with their records and files',
    roles: ['patient'],
    response: done,
    handle: (context, { caller, params }) => removeMember(context, caller, params.id),
  },
];
