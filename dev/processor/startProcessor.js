import Fastify from 'fastify';

import { api } from './api.js';
import { openLedger } from './ledger.js';
import { createLinks } from './links.js';
import { createMessages } from './messages.js';
import { payPage } from './payPage.js';
import { createRefunds } from './refunds.js';

/**
 * A stand-in for Razorpay on a loopback port, for the real adapter to talk to. It takes its keys
 * and the server's address from `settings`; RAZORPAY_API_URL must then be set to its `apiUrl`.
 */
export const startProcessor = async (settings, { clock, port = 0, ledgerFile }) => {
  const ledger = openLedger(ledgerFile);
  const links = createLinks(ledger, clock);
  const refunds = createRefunds(ledger, () => processor.newRefundStatus);
  const messages = createMessages(settings);

  let faults = [];
  const takeFault = call => {
    const fault = faults.find(({ on, times }) => times > 0 && on.test(call));
    if (fault) fault.times -= 1;
    return fault;
  };

  const server = Fastify({ forceCloseConnections: true });
  server.register(api, { prefix: '/v1', settings, links, refunds, takeFault });
  server.register(payPage, { prefix: '/pay', links, messages });
  const origin = await server.listen({ host: '127.0.0.1', port });

  const linkAt = payUrl => links.get(payUrl.split('/').pop());

  const processor = {
    ...messages,
    apiUrl: `${origin}/v1`,
    links: ledger.links,
    refunds: ledger.refunds,
    /** Or 'pending', or 'failed'. */
    newRefundStatus: 'processed',
    linkAt,
    /** Takes the money for a link, tells nobody, and gives the link. */
    capture: (payUrl, amountPaise) => links.capture(linkAt(payUrl).id, amountPaise),
    /**
     * Calls such as "POST /payment_links" that match `on` get `status`, so many `times`. With
     * `loseReply` they take effect, and the connection drops.
     */
    fail: fault => faults.push({ on: /./, status: 500, times: Infinity, ...fault }),
    recover: () => (faults = []),
    stop: () => server.close(),
  };
  return processor;
};
