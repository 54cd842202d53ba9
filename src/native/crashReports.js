import { withoutMessage } from './withoutMessage.js';

const SILENT = { recordError: () => {}, setUserId: () => {} };

const reportUncaught = report => {
  // Crashlytics has just installed its handler, which would send the message too.
  const { ErrorUtils, HermesInternal } = globalThis;
  const handle = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handle(withoutMessage(error), isFatal));

  // It watches rejections only on a Promise polyfill that Hermes does not use.
  HermesInternal?.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => report(error),
  });
};

const connect = () => {
  const { getApps } = require('@react-native-firebase/app');
  if (getApps().length === 0) return SILENT;

  const { getCrashlytics, recordError, setUserId } = require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  if (!crashlytics.isCrashlyticsCollectionEnabled) return SILENT;

  const report = error => recordError(crashlytics, withoutMessage(error));
  reportUncaught(report);
  return {
    recordError: report,
    setUserId: id => void setUserId(crashlytics, id ?? '').catch(() => {}),
  };
};

/** An iOS build with no Firebase project leaves the packages unlinked, and using them throws. */
export const createCrashReports = () => {
  try {
    return connect();
  } catch {
    return SILENT;
  }
};
