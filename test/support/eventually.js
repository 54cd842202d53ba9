import { setTimeout as sleep } from 'node:timers/promises';

/** The first truthy result of `check`, which may throw until then. */
export const eventually = async (check, { withinMs = 60_000 } = {}) => {
  let cause;
  for (const deadline = Date.now() + withinMs; Date.now() < deadline; await sleep(50)) {
    try {
      const result = await check();
      if (result) return result;
    } catch (error) {
      cause = error;
    }
  }
  throw new Error(`Still not so after ${withinMs} ms: ${check}`, { cause });
};
