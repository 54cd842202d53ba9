import { languageFor, ROLES } from '../../rules/accounts.js';
import { ANYONE } from '../http/guardRoutes.js';
import { done, input, output, string, text } from '../http/schemas.js';
import { sendSignInCode, signIn } from '../operations/accounts/signIn.js';
import { deleteSession, deleteSessionsOf } from '../queries/sessions.js';
import { user } from './shapes/user.js';

const phone = text(30);
const languageOf = headers => languageFor(headers['accept-language']);

export const routes = [
  {
    method: 'POST',
    url: '/auth/otp',
    summary: 'Send a sign-in code by SMS',
    roles: ANYONE,
    body: input({ phone }),
    response: done,
    handle: async (context, { body, headers, ip }) => {
      await sendSignInCode(context, { ...body, language: languageOf(headers), address: ip });
      return { ok: true };
    },
  },
  {
    method: 'POST',
    url: '/auth/verify',
    summary: 'Trade a code for a token',
    roles: ANYONE,
    body: input({ phone, code: text(20) }),
    response: output({ token: string, user }),
    handle: (context, { body, headers }) =>
      signIn(context, { ...body, language: languageOf(headers) }),
  },
  {
    method: 'DELETE',
    url: '/auth/session',
    summary: 'Sign out on this device',
    roles: ROLES,
    response: done,
    handle: async ({ database }, { caller }) => {
      await deleteSession(database, caller.tokenHash);
      return { ok: true };
    },
  },
  {
    method: 'DELETE',
    url: '/auth/sessions',
    summary: 'Sign out everywhere',
    roles: ROLES,
    response: done,
    handle: async ({ database }, { caller }) => {
      await deleteSessionsOf(database, caller.id);
      return { ok: true };
    },
  },
];
