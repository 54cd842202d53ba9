import { muteKey, NOTICE_KINDS } from '../../../rules/notices.js';
import { insertMessage } from '../../queries/messages.js';
import { insertNotice } from '../../queries/notices.js';
import { findUser } from '../../queries/users.js';

/** Tells a user something, on each of its channels that they have not muted, once `tx` commits. */
export const notify = async (tx, { userId, kind, details, at }) => {
  const user = await findUser(tx, userId);
  if (!user) return;

  const { topic, channels } = NOTICE_KINDS[kind];
  const recipients = { sms: user.phone, email: user.email };
  const message = { userId, template: kind, details, language: user.language, nextAttemptAt: at };

  for (const channel of channels.filter(each => !user.muted.includes(muteKey(topic, each)))) {
    const recipient = recipients[channel];
    if (channel === 'app') await insertNotice(tx, { userId, kind, details, createdAt: at });
    if (recipient) await insertMessage(tx, { ...message, channel, recipient });
  }
};
