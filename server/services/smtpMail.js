import nodemailer from 'nodemailer';

import { mailContent } from '../localization/mailTemplates.js';

const TIMEOUT_MS = 8000;

/** Mail through the server at SMTP_URL, or null where there is none. Throws unless it took the mail. */
export const createSmtpMail = ({ smtpUrl, mailFrom, publicUrl }) => {
  if (!smtpUrl) return null;

  const transport = nodemailer.createTransport(
    {
      url: smtpUrl,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    },
    { from: mailFrom ?? `Kushal <no-reply@${new URL(publicUrl).hostname}>` }
  );
  return {
    send: message => transport.sendMail({ to: { address: message.to }, ...mailContent(message) }),
  };
};
