import swagger from '@fastify/swagger';

import manifest from '../../package.json' with { type: 'json' };

/** Collects the route schemas for `GET /openapi.json`. */
export const describeRoutes = server =>
  server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Kushal', description: manifest.description, version: manifest.version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
  });
