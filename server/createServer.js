import { randomUUID } from 'node:crypto';

import Fastify from 'fastify';

import { Problem } from '../rules/Problem.js';
import { addRoute } from './http/addRoute.js';
import { guardRoutes } from './http/guardRoutes.js';
import { loggerOptions, RequestLog } from './http/logging.js';
import { describeRoutes } from './http/openApi.js';
import { limitNesting, REQUEST_LIMITS } from './http/requestLimits.js';
import { addSecurityHeaders } from './http/securityHeaders.js';
import { sendProblem } from './http/sendProblem.js';
import { stampResponses } from './http/stampResponses.js';
import { validateStrictly } from './http/validation.js';
import { loadFolder } from './loadFolder.js';

/**
 * The API, ready to listen, around `{ database, clock, sms, payments, mail, files, weather,
 * settings }`. Those and `log` are the context that every route, job and operation is given.
 */
export const createServer = async ({ logStream, ...services }) => {
  const { settings } = services;
  const server = Fastify({
    logger: loggerOptions(settings, logStream),
    logController: new RequestLog(),
    genReqId: () => randomUUID(),
    ...REQUEST_LIMITS,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    frameworkErrors: sendProblem,
    return503OnClosing: false,
  });
  const context = { ...services, log: server.log };

  server.decorate('context', context);
  server.setErrorHandler(sendProblem);
  server.setNotFoundHandler((request, reply) =>
    sendProblem(new Problem('not_found'), request, reply)
  );
  validateStrictly(server);
  limitNesting(server);
  addSecurityHeaders(server);
  stampResponses(server, context);
  await guardRoutes(server, context);
  await describeRoutes(server);

  const routes = await loadFolder(new URL('routes/', import.meta.url), 'routes');
  for (const route of routes) await addRoute(server, context, route);
  return server;
};
