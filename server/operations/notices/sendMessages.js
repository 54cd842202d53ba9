import { after, MINUTE, SECOND } from '../../../rules/time.js';
import { deleteMessage, lockDueMessages, postponeMessage } from '../../queries/messages.js';

const BATCH = 20;
// About two days of trying.
const MOST_ATTEMPTS = 600;

const waitAfter = attempts => Math.min(2 * SECOND * 2 ** attempts, 5 * MINUTE);

/** Hands a channel's due messages to its `sender`. They stay locked meanwhile, so each leaves once. */
export const sendMessages = async ({ database, clock, log }, channel, sender) => {
  const isDealtWith = async ({ isStale, recipient: to, template, details, language }) => {
    try {
      if (!isStale) await sender?.send({ to, template, details, language });
      return true;
    } catch (err) {
      log.warn({ err, channel, template }, 'Message not sent');
      return false;
    }
  };

  const sendBatch = async tx => {
    const due = await lockDueMessages(tx, { channel, now: clock.now(), limit: BATCH });
    const outcomes = await Promise.all(due.map(isDealtWith));

    for (const [index, { id, attempts }] of due.entries()) {
      if (outcomes[index] || attempts >= MOST_ATTEMPTS) await deleteMessage(tx, id);
      else await postponeMessage(tx, id, after(clock.now(), waitAfter(attempts)));
    }
    return due.length === BATCH && outcomes.includes(true);
  };

  while (await database.transaction(sendBatch));
};
