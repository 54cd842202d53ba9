import { languageFor } from '../../rules/accounts.js';
import { ANYONE } from '../http/guardRoutes.js';
import { sendReturnPage } from '../http/returnPage.js';
import { done, input, text } from '../http/schemas.js';
import { receiveCustomer } from '../operations/payments/receiveCustomer.js';
import { receiveEvent } from '../operations/payments/receiveEvent.js';

/** The signature is over the bytes as they were sent. */
const keepRawBody = scope => {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', { parseAs: 'buffer' }, async (request, body) => body);
};

const field = text(100);

export const routes = [
  {
    method: 'POST',
    url: '/payments/webhook',
    summary: 'Razorpay’s events, signed in X-Razorpay-Signature',
    roles: ANYONE,
    prepare: keepRawBody,
    response: done,
    handle: async (context, { body = '', headers }) => {
      await receiveEvent(context, body, headers['x-razorpay-signature']);
      return { ok: true };
    },
  },
  {
    method: 'GET',
    url: '/payments/return',
    summary: 'The web page that leads from Razorpay back into the app',
    roles: ANYONE,
    query: input(
      {},
      {
        razorpay_payment_link_id: field,
        razorpay_payment_link_reference_id: field,
        razorpay_payment_link_status: field,
        razorpay_payment_id: field,
        razorpay_signature: field,
      }
    ),
    handle: async (context, { query, headers }, reply) => {
      const { outcome, language } = await receiveCustomer(context, query);
      return sendReturnPage(reply.code(outcome === 'unknown' ? 400 : 200), {
        outcome,
        language: languageFor(language ?? headers['accept-language']),
      });
    },
  },
];
