import { MAX_NAME_LENGTH } from '../../../rules/accounts.js';
import { deleteSessionsOf } from '../../queries/sessions.js';
import { mobile, PHONE_ALIASES, text } from './cells/text.js';

export const PERSON_COLUMNS = [
  { heading: 'phone', aliases: PHONE_ALIASES, read: mobile },
  { heading: 'name', read: text(MAX_NAME_LENGTH) },
];

export const heldByAnotherRole = ({ role }) =>
  `its phone already has the role ${role}, and an account has one role: use another number`;

/** So that a lost phone is not signed in again when its owner is made active again. */
export const signOutInactive = async (tx, users) => {
  for (const { id } of users.filter(({ active }) => !active)) await deleteSessionsOf(tx, id);
};
