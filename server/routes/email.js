import { MAX_EMAIL_LENGTH } from '../../rules/accounts.js';
import { done, input, text } from '../http/schemas.js';
import { confirmEmail, sendEmailCode } from '../operations/accounts/confirmEmail.js';
import { editProfile } from '../operations/accounts/editProfile.js';
import { user } from './shapes/user.js';

const email = text(MAX_EMAIL_LENGTH);

export const routes = [
  {
    method: 'POST',
    url: '/me/email/code',
    summary: 'Send a code that confirms an e-mail address',
    roles: ['patient'],
    body: input({ email }),
    response: done,
    handle: async (context, { caller, body, ip }) => {
      await sendEmailCode(context, caller, { ...body, address: ip });
      return { ok: true };
    },
  },
  {
    method: 'PUT',
    url: '/me/email',
    summary: 'Set the e-mail address, with its code',
    roles: ['patient'],
    body: input({ email, code: text(20) }),
    response: user,
    handle: (context, { caller, body }) => confirmEmail(context, caller, body),
  },
  {
    method: 'DELETE',
    url: '/me/email',
    summary: 'Forget the e-mail address',
    roles: ['patient'],
    response: user,
    handle: (context, { caller }) => editProfile(context, caller, { email: null }),
  },
];
