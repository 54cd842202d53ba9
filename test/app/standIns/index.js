import { createCalls } from './calls.js';
import { createConnection } from './connection.js';
import { createFiles } from './files.js';
import { createPush } from './push.js';
import { createSecureStore, createStorage } from './stores.js';
import { createViews } from './views.js';

const answers = result => jest.fn(async () => result);

/**
 * Every service, in memory, with each method a `jest.fn`. An override replaces only the parts that
 * it names. To restart the app, hand the same services to a new one.
 */
export const createTestServices = ({ apiUrl = 'http://127.0.0.1:0', ...overrides } = {}) => {
  const files = createFiles();
  const services = {
    secureStore: createSecureStore(),
    storage: createStorage(),
    connection: createConnection(),
    location: { current: answers({ status: 'denied' }) },
    device: {
      language: jest.fn(() => 'en-IN'),
      openSettings: answers(true),
      openLink: answers(true),
      openDirections: answers(true),
    },
    pickers: {
      photos: answers({ status: 'cancelled' }),
      documents: answers({ status: 'cancelled' }),
    },
    files,
    biometrics: { isAvailable: answers(true), confirm: answers(true) },
    sharing: { sendCopy: answers({ status: 'sent' }) },
    calls: createCalls(),
    push: createPush(),
    crashReports: { recordError: jest.fn(), setUserId: jest.fn() },
    views: createViews(files),
  };

  for (const [name, parts] of Object.entries(overrides)) {
    services[name] = parts && { ...services[name], ...parts };
  }
  return { apiUrl, ...services };
};
