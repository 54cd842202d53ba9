import { randomBytes } from 'node:crypto';

import { Problem } from '../../../rules/Problem.js';
import { insertMember } from '../../queries/members.js';
import { insertSession } from '../../queries/sessions.js';
import { findUser, findUserByPhone, insertUser } from '../../queries/users.js';
import { digest } from '../../secrets.js';
import { mobileFrom } from './fields.js';
import { redeemCode } from './redeemCode.js';
import { sendCode } from './sendCode.js';

export const createPatient = async (tx, fields) => {
  const user = await insertUser(tx, fields);
  await insertMember(tx, { ownerId: user.id, relation: 'self', name: user.name });
  return user;
};

/** A new token for a user. Only its hash is kept. */
export const openSession = async (db, userId, at) => {
  const token = randomBytes(32).toString('base64url');
  await insertSession(db, { tokenHash: digest(token), userId, lastUsedAt: at });
  return token;
};

export const sendSignInCode = (context, { phone, language, address }) => {
  const to = mobileFrom(phone);
  const deliver = code =>
    context.sms.send({ to, template: 'sign_in_code', details: { code }, language });
  return sendCode(context, { recipient: to, address, deliver });
};

/** Trades a code for a token. A number's first sign-in makes its account. */
export const signIn = (context, { phone: typed, code, language }) => {
  const phone = mobileFrom(typed);
  const now = context.clock.now();

  return redeemCode(context, { recipient: phone, code }, async tx => {
    const user =
      (await findUserByPhone(tx, phone)) ??
      (await createPatient(tx, { phone, language, createdAt: now }));
    if (!user.active) throw new Problem('account_inactive');
    return { token: await openSession(tx, user.id, now), user: await findUser(tx, user.id) };
  });
};
