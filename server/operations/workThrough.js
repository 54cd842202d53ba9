const BATCH_SIZE = 8;
/** A stopping server waits for its jobs, so a backlog is left for the next run. */
const LONGEST_RUN_MS = 10_000;

/**
 * Claims rows a batch at a time and works on each, until none is due. A failure is logged, spares
 * the rest of its batch and ends the run, so that a service in trouble is not pressed.
 */
export const workThrough = async ({ log }, claim, work) => {
  const deadline = performance.now() + LONGEST_RUN_MS;
  while (performance.now() < deadline) {
    const rows = await claim(BATCH_SIZE);
    const failures = (await Promise.allSettled(rows.map(work))).filter(each => 'reason' in each);
    failures.forEach(({ reason }) => log.warn({ err: reason }, 'A row will be tried again'));
    if (rows.length === 0 || failures.length > 0) return;
  }
};
