import { Problem } from '../../../rules/Problem.js';
import { readEmail } from '../../../rules/typed.js';
import { findUser, updateUser } from '../../queries/users.js';
import { redeemCode } from './redeemCode.js';
import { sendCode } from './sendCode.js';

/** The limits count an account's codes whatever the address, and a code proves only its own address. */
const claimOf = (caller, typed) => {
  const about = readEmail(typed);
  if (!about) throw new Problem('bad_email');
  return { recipient: caller.id, about };
};

export const sendEmailCode = async (context, caller, { email, address }) => {
  if (!context.mail) throw new Problem('mail_off');
  const claim = claimOf(caller, email);
  const { language } = await findUser(context.database, caller.id);
  const deliver = code =>
    context.mail.send({ to: claim.about, template: 'email_code', details: { code }, language });
  await sendCode(context, { ...claim, address, deliver });
};

export const confirmEmail = (context, caller, { email, code }) => {
  const claim = claimOf(caller, email);
  return redeemCode(context, { ...claim, code }, async tx => {
    await updateUser(tx, caller.id, { email: claim.about });
    return findUser(tx, caller.id);
  });
};
