import { setTimeout as sleep } from 'node:timers/promises';

import { loadFolder } from './loadFolder.js';

/**
 * Each file in jobs/ exports `jobs`: `[{ name, every, run(context) }]`. Every server process runs
 * all of them, so a job claims its rows with SKIP LOCKED and is safe to repeat.
 */
export const loadJobs = () => loadFolder(new URL('jobs/', import.meta.url), 'jobs');

const repeat = async ({ name, every, run }, context, signal) => {
  while (!signal.aborted) {
    try {
      await run(context);
    } catch (error) {
      context.log.error({ err: error, job: name }, 'Job failed');
    }
    await sleep(every, undefined, { signal }).catch(() => {});
  }
};

/** Starts the jobs. The function that it gives stops them, once those under way have finished. */
export const runJobs = async context => {
  const stopper = new AbortController();
  const loops = (await loadJobs()).map(job =>
    repeat(job, context, AbortSignal.any([stopper.signal]))
  );
  return async () => {
    stopper.abort();
    await Promise.all(loops);
  };
};
