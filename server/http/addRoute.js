import { ANYONE } from './guardRoutes.js';
import { id, input, problem } from './schemas.js';

/** Path parameters are ids unless the route says otherwise. */
const idParams = url => {
  const names = [...url.matchAll(/:(\w+)/g)].map(([, name]) => name);
  return names.length > 0 && input(Object.fromEntries(names.map(name => [name, id])));
};

const schemaOf = ({ url, roles, summary, params, query, body, response, status, schema }) => {
  const parts = {
    summary,
    description: `Roles: ${[roles].flat().join(', ')}.`,
    tags: [url.split('/')[1]],
    security: roles === ANYONE ? [] : [{ bearer: [] }],
    params: params ?? idParams(url),
    querystring: query,
    body,
    response: { ...(response && { [status]: response }), default: problem },
    ...schema,
  };
  return Object.fromEntries(Object.entries(parts).filter(([, part]) => part));
};

/**
 * Serves one entry of a file in routes/: `{ method, url, summary, roles, params?, query?, body?,
 * response, status?, handle(context, request, reply) }`. `schema` and `options` go to Fastify as
 * they are, and `prepare(scope, context)` registers a parser or a plugin for this route alone.
 */
export const addRoute = (server, context, route) => {
  const { method, url, roles, status = 200, options, prepare, handle } = route;
  const definition = {
    method,
    url,
    schema: schemaOf({ ...route, status }),
    handler: async (request, reply) => handle(context, request, reply.code(status)),
    ...options,
    config: { roles, ...options?.config },
  };
  if (!prepare) return server.route(definition);

  return server.register(async scope => {
    await prepare(scope, context);
    scope.route(definition);
  });
};
