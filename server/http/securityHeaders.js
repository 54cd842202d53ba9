// The API serves data, never a page to run or to frame. A route that serves one sets its own policy.
const HEADERS = {
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'cross-origin-resource-policy': 'same-origin',
  'referrer-policy': 'no-referrer',
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
  'x-frame-options': 'DENY',
};

export const addSecurityHeaders = server =>
  server.addHook('onRequest', (request, reply, done) => {
    reply.headers(HEADERS);
    done();
  });
