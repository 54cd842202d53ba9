import { after, MINUTE, SECOND } from '../../../rules/time.js';
import { deleteMessage, lockDueMessage, postponeMessage } from '../../queries/messages.js';

// About two days of trying.
const MOST_ATTEMPTS = 600;
// More than this suggests that the gateway is down, so the rest wait for the next run.
const MOST_FAILURES_A_RUN = 3;

const waitAfter = attempts => Math.min(2 * SECOND * 2 ** attempts, 5 * MINUTE);

/**
 * Hands a channel's due messages to its `sender`. Each has a transaction of its own, so a crash or
 * a lost database can repeat only the one under way.
 */
export const sendMessages = async ({ database, clock, log }, channel, sender) => {
  let failures = 0;

  const isDealtWith = async ({ isStale, recipient: to, template, details, language }) => {
    try {
      if (!isStale) await sender?.send({ to, template, details, language });
      return true;
    } catch (err) {
      log.warn({ err, channel, template }, 'Message not sent');
      failures += 1;
      return false;
    }
  };

  const sendNext = async tx => {
    const message = await lockDueMessage(tx, channel, clock.now());
    if (!message) return false;

    const { id, attempts } = message;
    if ((await isDealtWith(message)) || attempts >= MOST_ATTEMPTS) await deleteMessage(tx, id);
    else await postponeMessage(tx, id, after(clock.now(), waitAfter(attempts)));
    return failures < MOST_FAILURES_A_RUN;
  };

  while (await database.transaction(sendNext));
};
