import { createServices } from '../../server/services/createServices.js';
import { systemClock } from '../../server/services/systemClock.js';
import { startProcessor } from '../processor/startProcessor.js';
import { createMailInbox, createSmsInbox } from './inbox.js';
import { standInSettings } from './standInSettings.js';

/** The server's services, with inboxes for messages and the real Razorpay adapter aimed at a stand-in. */
export const startStandIns = async (env, { clock = systemClock, ...processorOptions }) => {
  const processor = await startProcessor(standInSettings(env), { clock, ...processorOptions });
  const settings = standInSettings({ ...env, RAZORPAY_API_URL: processor.apiUrl });
  return {
    services: {
      ...createServices(settings),
      clock,
      sms: createSmsInbox(),
      mail: createMailInbox(),
    },
    processor,
    stop: processor.stop,
  };
};
