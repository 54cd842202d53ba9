import { Problem } from '../../rules/Problem.js';
import { MINUTE } from '../../rules/time.js';

const MAX_DEPTH = 8;

/** Fastify's options. The time is enough for a 20 MB upload at 300 kbit/s. */
export const REQUEST_LIMITS = { bodyLimit: 64 * 1024, requestTimeout: 10 * MINUTE };

const isDeeperThan = (depth, value) =>
  typeof value === 'object' &&
  value !== null &&
  (depth === 0 || Object.values(value).some(inner => isDeeperThan(depth - 1, inner)));

export const limitNesting = server =>
  server.addHook('preValidation', ({ body }, reply, done) => {
    if (Buffer.isBuffer(body) || !isDeeperThan(MAX_DEPTH, body)) return done();
    done(new Problem('bad_input', { cause: `the body is nested more than ${MAX_DEPTH} deep` }));
  });
