import { Problem } from '../../rules/Problem.js';
import { identify } from '../operations/accounts/identify.js';
import { digest } from '../secrets.js';
import { createRateLimit } from './rateLimit.js';

/** The `roles` of a route that needs no token. */
export const ANYONE = 'anyone';

const tokenOf = ({ headers }) => headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];

/** What `createOnce` needs to tell a repeated request from a new one. */
const attemptOf = ({ headers, routeOptions, params, body }, at) => ({
  key: digest(`${routeOptions.url} ${headers['idempotency-key']}`),
  fingerprint: digest(JSON.stringify([params, body])),
  at,
});

/** Sets `request.caller` before any body is read, and refuses the roles that a route leaves out. */
export const guardRoutes = async (server, context) => {
  const countRequest = await createRateLimit(server, context);
  server.decorateRequest('caller', null);

  server.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.roles?.length) throw new Error(`${method} ${url} declares no roles.`);
  });

  server.addHook('onRequest', async request => {
    const { roles } = request.routeOptions.config;
    const isOpen = roles === ANYONE || request.is404;
    const token = !isOpen && tokenOf(request);
    if (token) request.caller = await identify(context, token);
    await countRequest(request);

    if (isOpen) return;
    if (!request.caller) throw new Problem('signed_out');
    if (!roles.includes(request.caller.role)) throw new Problem('wrong_role');
  });

  server.addHook('preHandler', (request, reply, done) => {
    if (request.caller && request.headers['idempotency-key']) {
      request.caller.attempt = attemptOf(request, context.clock.now());
    }
    done();
  });
};
