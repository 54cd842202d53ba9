import { LANGUAGES, MAX_NAME_LENGTH, ROLES } from '../../rules/accounts.js';
import { MUTE_KEYS } from '../../rules/notices.js';
import { arrayOf, changes, cityId, oneOf, text } from '../http/schemas.js';
import { editProfile } from '../operations/accounts/editProfile.js';
import { findUser } from '../queries/users.js';
import { user } from './shapes/user.js';

export const routes = [
  {
    method: 'GET',
    url: '/me',
    summary: 'The signed-in User',
    roles: ROLES,
    response: user,
    handle: ({ database }, { caller }) => findUser(database, caller.id),
  },
  {
    method: 'PATCH',
    url: '/me',
    summary: 'Change name, city, language or muted notices',
    roles: ROLES,
    body: changes({
      name: text(MAX_NAME_LENGTH),
      cityId,
      locatedCityId: cityId,
      language: oneOf(LANGUAGES),
      muted: arrayOf(oneOf(MUTE_KEYS), { maxItems: MUTE_KEYS.length }),
    }),
    response: user,
    handle: (context, { caller, body }) => editProfile(context, caller, body),
  },
];
