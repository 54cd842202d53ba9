import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** A sendsms endpoint on loopback. While it `isDown`, it answers 503 and counts its `refusals`. */
export const startGateway = async () => {
  const gateway = { sent: [], isDown: false, refusals: 0 };
  const server = createServer(async (request, response) => {
    const body = await text(request).catch(() => null);
    if (gateway.isDown) gateway.refusals += 1;
    else if (body) gateway.sent.push({ to: request.headers['x-kannel-to'], text: body });
    response.writeHead(gateway.isDown ? 503 : 202).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(gateway, {
    url: `http://127.0.0.1:${server.address().port}/cgi-bin/sendsms`,
    stop: () => server.close().closeAllConnections(),
  });
};
