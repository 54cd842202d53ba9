import { smsText } from '../../server/localization/smsTemplates.js';

/** Takes the place of the SMS gateway, and keeps what it would have sent. */
export const createSmsInbox = () => {
  const inbox = {
    sent: [],
    isDown: false,
    send: async message => {
      if (inbox.isDown) throw new Error('The gateway is down.');
      inbox.sent.push({ ...message, id: inbox.sent.length + 1, text: smsText(message) });
    },
    lastTo: recipient => inbox.sent.findLast(({ to }) => to === recipient),
  };
  return inbox;
};
