import { editProfile } from '../operations/accounts/editProfile.js';
import { requestDeletion } from '../operations/accounts/requestDeletion.js';
import { user } from './shapes/user.js';

export const routes = [
  {
    method: 'POST',
    url: '/me/deletion',
    summary: 'Ask for the account to be erased in 7 days',
    roles: ['patient'],
    response: user,
    handle: (context, { caller }) => requestDeletion(context, caller),
  },
  {
    method: 'DELETE',
    url: '/me/deletion',
    summary: 'Withdraw that request',
    roles: ['patient'],
    response: user,
    handle: (context, { caller }) => editProfile(context, caller, { deletionRequestedAt: null }),
  },
];
