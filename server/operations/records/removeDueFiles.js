import { COPIES } from '../../../rules/records.js';
import { after, SECOND } from '../../../rules/time.js';
import { claimRemovals, finishRemoval } from '../../queries/fileRemovals.js';
import { storedName } from './sealing.js';

const BATCH = 20;
const RETRY_WAIT = 15 * SECOND;

/** Removes the files that no record names. One that cannot be removed now is tried again later. */
export const removeDueFiles = async context => {
  const { database, clock, files, log } = context;
  const now = clock.now();
  const due = await claimRemovals(database, { now, retryAt: after(now, RETRY_WAIT), limit: BATCH });

  const results = await Promise.allSettled(
    due.map(async ({ fileKey }) => {
      for (const copy of COPIES) await files.remove(storedName(fileKey, copy));
      await finishRemoval(database, fileKey);
    })
  );

  const failure = results.find(({ status }) => status === 'rejected');
  if (failure) log.error({ err: failure.reason }, 'Files not removed');
  else if (due.length === BATCH) await removeDueFiles(context);
};
