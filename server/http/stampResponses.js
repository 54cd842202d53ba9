/** Every response names its request, and tells the server's time, by which the app counts down. */
export const stampResponses = (server, { clock }) =>
  server.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id);
    reply.header('x-server-time', clock.now().getTime());
    reply.header('cache-control', 'no-store');
    done();
  });
