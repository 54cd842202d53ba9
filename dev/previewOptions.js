import { fileURLToPath } from 'node:url';

export const VITE_CONFIG = fileURLToPath(new URL('vite.config.js', import.meta.url));

/** The preview reaches the API under its own origin, at /api, so the server needs no CORS. */
export const apiProxy = target => ({
  '/api/': { target, ws: true, rewrite: path => path.slice('/api'.length) },
});

/** Signed file links name the API's own origin, which a browser reads only with this header. */
export const letBrowsersDownload = server =>
  server.addHook('onRequest', async (request, reply) => {
    reply.header('access-control-allow-origin', '*');
    reply.header('cross-origin-resource-policy', 'cross-origin');
  });
