import { createHmac } from 'node:crypto';

import { SECOND } from '../../rules/time.js';
import { isSameSecret } from '../secrets.js';

// A webhook makes one call, and must be answered within 5 s.
const TIMEOUT_MS = 4000;
const BACK_OFF_MS = 5000;
const CURRENCY = 'INR';

const linkFrom = link => {
  const payment = link.payments?.find(({ status }) => status === 'captured');
  return {
    id: link.id,
    url: link.short_url,
    isOpen: link.status === 'created',
    paidPaise: link.status === 'paid' && link.currency === CURRENCY ? link.amount_paid : 0,
    capture: payment && { id: payment.payment_id, amountPaise: payment.amount },
  };
};

const refundFrom = ({ id, amount, status }) => ({ id, amountPaise: amount, status });

/** One that cannot be read is passed over, like any event that we do not know. */
const parseEvent = rawBody => {
  try {
    return { ...JSON.parse(rawBody) };
  } catch {
    return {};
  }
};

const isSigned = (text, secret, signature = '') =>
  isSameSecret(signature, createHmac('sha256', secret).update(text).digest('hex'));

/** A 400 `isRefusal`. After any other failure of a POST, its outcome is unknown. */
const failureOf = status =>
  Object.assign(new Error('Razorpay did not take the request.'), {
    code: `razorpay_${status}`,
    isRefusal: status === 400,
  });

/** `poll` is for what is asked again and again. After a 429 it rests, until a call gets through. */
const createCaller = ({ razorpayApiUrl, razorpayKeyId, razorpayKeySecret }) => {
  const authorization = `Basic ${btoa(`${razorpayKeyId}:${razorpayKeySecret}`)}`;
  let restsUntil = 0;

  const call = async (method, path, body, headers) => {
    const response = await fetch(razorpayApiUrl + path, {
      method,
      headers: { authorization, ...(body && { 'content-type': 'application/json' }), ...headers },
      body: body && JSON.stringify(body),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    restsUntil = response.status === 429 ? performance.now() + BACK_OFF_MS : 0;
    if (response.ok) return response.json();

    await response.body?.cancel();
    throw failureOf(response.status);
  };

  const poll = path =>
    performance.now() < restsUntil ? Promise.reject(failureOf(429)) : call('GET', path);

  return { call, poll };
};

/** Razorpay's Payment Links and refunds. Its SDK has no timeout and drops the idempotency header. */
export const createRazorpay = settings => {
  const { call, poll } = createCaller(settings);
  return {
    createLink: ({ reference, amountPaise, description, expiresAt, returnUrl }) =>
      call('POST', '/payment_links', {
        amount: amountPaise,
        currency: CURRENCY,
        reference_id: reference,
        description,
        expire_by: Math.ceil(expiresAt / SECOND),
        notify: { sms: false, email: false },
        callback_url: returnUrl,
        callback_method: 'get',
      }).then(linkFrom),

    fetchLink: id => poll(`/payment_links/${id}`).then(linkFrom),

    findLink: async reference => {
      const found = await call('GET', `/payment_links?reference_id=${reference}`);
      return found.payment_links.map(linkFrom)[0];
    },

    cancelLink: id => call('POST', `/payment_links/${id}/cancel`).then(linkFrom),

    refund: ({ paymentId, amountPaise, key }) =>
      call(
        'POST',
        `/payments/${paymentId}/refund`,
        { amount: amountPaise, receipt: key },
        { 'x-refund-idempotency': key }
      ).then(refundFrom),

    fetchRefund: id => poll(`/refunds/${id}`).then(refundFrom),

    listRefunds: async paymentId =>
      (await call('GET', `/payments/${paymentId}/refunds?count=100`)).items.map(refundFrom),

    /** What an event is about, or null if Razorpay did not sign these very bytes. */
    readEvent: (rawBody, signature) => {
      if (!isSigned(rawBody, settings.razorpayWebhookSecret, signature)) return null;
      const { event, payload } = parseEvent(rawBody);
      const link = payload?.payment_link?.entity;
      return {
        linkId: link?.id,
        paidPaise: event === 'payment_link.paid' ? link?.amount_paid : undefined,
        refundId: payload?.refund?.entity?.id,
      };
    },

    /** The link that a customer came back from, or null if Razorpay did not sign the address. */
    readReturn: query => {
      const linkId = query.razorpay_payment_link_id;
      const text = [
        linkId,
        query.razorpay_payment_link_reference_id,
        query.razorpay_payment_link_status,
        query.razorpay_payment_id,
      ].join('|');
      return isSigned(text, settings.razorpayKeySecret, query.razorpay_signature) ? linkId : null;
    },
  };
};
