import { openDatabase } from '../database/openDatabase.js';
import { createFileStore } from './createFileStore.js';
import { createImportedWeather } from './importedWeather.js';
import { createKannelSms } from './kannelSms.js';
import { createRazorpay } from './razorpay.js';
import { createSmtpMail } from './smtpMail.js';
import { systemClock } from './systemClock.js';

/** The real adapters, from settings. */
export const createServices = settings => {
  const database = openDatabase(settings.databaseUrl, { poolSize: settings.databasePoolSize });
  return {
    settings,
    database,
    clock: systemClock,
    sms: createKannelSms(settings),
    mail: createSmtpMail(settings),
    payments: createRazorpay(settings),
    files: createFileStore(settings),
    weather: createImportedWeather(database),
  };
};
