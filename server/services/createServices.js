import { openDatabase } from '../database/openDatabase.js';
import { createFileStore } from './createFileStore.js';
import { createKannelSms } from './kannelSms.js';
import { createRazorpay } from './razorpay.js';
import { createSmtpMail } from './smtpMail.js';
import { systemClock } from './systemClock.js';

/** The real adapters, from settings. */
export const createServices = settings => ({
  settings,
  database: openDatabase(settings.databaseUrl, { poolSize: settings.databasePoolSize }),
  clock: systemClock,
  sms: createKannelSms(settings),
  mail: createSmtpMail(settings),
  payments: createRazorpay(settings),
  files: createFileStore(settings),
});
