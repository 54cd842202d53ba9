import { demand } from './ledger.js';

/** The part of Razorpay's HTTP API that Kushal uses, behind the faults that a test has asked for. */
export const api = async (scope, { settings, links, refunds, takeFault }) => {
  const keys = `Basic ${btoa(`${settings.razorpayKeyId}:${settings.razorpayKeySecret}`)}`;
  scope.decorateRequest('fault', null);

  scope.addHook('onRequest', async request => {
    request.fault = takeFault(`${request.method} ${request.url.slice(scope.prefix.length)}`);
    demand(request.headers.authorization === keys, 'Authentication failed', 401);
    demand(!request.fault || request.fault.loseReply, 'Made-up fault', request.fault?.status);
  });

  scope.addHook('onSend', async request => {
    if (request.fault?.loseReply) request.socket.destroy();
  });

  scope.setErrorHandler(({ statusCode = 500, message }, request, reply) => {
    const code = statusCode < 500 ? 'BAD_REQUEST_ERROR' : 'SERVER_ERROR';
    reply.code(statusCode).send({ error: { code, description: message } });
  });

  scope.post('/payment_links', async ({ body }) => links.create(body, scope.listeningOrigin));
  scope.get('/payment_links', async ({ query }) => ({
    payment_links: links.withReference(query.reference_id),
  }));
  scope.get('/payment_links/:id', async ({ params }) => links.get(params.id));
  scope.post('/payment_links/:id/cancel', async ({ params }) => links.cancel(params.id));

  scope.post('/payments/:id/refund', async ({ params, body, headers }) =>
    refunds.create(params.id, body, headers['x-refund-idempotency'])
  );
  scope.get('/payments/:id/refunds', async ({ params, query }) => {
    const items = refunds.of(params.id).slice(0, query.count ?? 10);
    return { count: items.length, items };
  });
  scope.get('/refunds/:id', async ({ params }) => refunds.get(params.id));
};
