import { mailContent } from '../../server/localization/mailTemplates.js';
import { smsText } from '../../server/localization/smsTemplates.js';

/** Takes the place of a gateway, and keeps what it would have sent. */
const createInbox = contentOf => {
  const inbox = {
    sent: [],
    isDown: false,
    send: async message => {
      if (inbox.isDown) throw new Error('The gateway is down.');
      inbox.sent.push({ ...message, ...contentOf(message), id: inbox.sent.length + 1 });
    },
    lastTo: recipient => inbox.sent.findLast(({ to }) => to === recipient),
  };
  return inbox;
};

export const createSmsInbox = () => createInbox(message => ({ text: smsText(message) }));

export const createMailInbox = () => createInbox(mailContent);
