import { openDatabase } from '../database/openDatabase.js';
import { createKannelSms } from './kannelSms.js';
import { createSmtpMail } from './smtpMail.js';
import { systemClock } from './systemClock.js';

/** The real adapters, from settings. */
export const createServices = settings => ({
  settings,
  database: openDatabase(settings.databaseUrl, { poolSize: settings.databasePoolSize }),
  clock: systemClock,
  sms: createKannelSms(settings),
  mail: createSmtpMail(settings),
});
