import { createServices } from '../../server/services/createServices.js';
import { systemClock } from '../../server/services/systemClock.js';
import { createMailInbox, createSmsInbox } from './inbox.js';
import { standInSettings } from './standInSettings.js';

/** The server's services with stand-ins for the outside world, and the way to stop those. */
export const startStandIns = async (env, clock = systemClock) => ({
  services: {
    ...createServices(standInSettings(env)),
    clock,
    sms: createSmsInbox(),
    mail: createMailInbox(),
  },
  stop: async () => {},
});
