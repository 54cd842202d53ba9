import { createHmac } from 'node:crypto';

const sign = (text, secret) => createHmac('sha256', secret).update(text).digest('hex');

/** What the processor tells the merchant, signed as Razorpay signs it. */
export const createMessages = ({ publicUrl, razorpayKeySecret, razorpayWebhookSecret }) => {
  /** `{ body, headers }` of an event about entities such as `{ payment_link: link }`. */
  const webhook = (event, entities) => {
    const payload = Object.entries(entities).map(([name, entity]) => [name, { entity }]);
    const body = JSON.stringify({ event, payload: Object.fromEntries(payload) });
    const signature = sign(body, razorpayWebhookSecret);
    return {
      body,
      headers: { 'content-type': 'application/json', 'x-razorpay-signature': signature },
    };
  };

  const paidWebhook = link => {
    const [{ payment_id: id, amount, status }] = link.payments;
    return webhook('payment_link.paid', { payment_link: link, payment: { id, amount, status } });
  };

  const returnUrl = link => {
    const fields = {
      razorpay_payment_link_id: link.id,
      razorpay_payment_link_reference_id: link.reference_id,
      razorpay_payment_link_status: link.status,
      razorpay_payment_id: link.payments[0].payment_id,
    };
    const signature = sign(Object.values(fields).join('|'), razorpayKeySecret);
    return `${link.callback_url}?${new URLSearchParams({ ...fields, razorpay_signature: signature })}`;
  };

  /** Whether the server took it. A webhook that is lost is one of the faults that it must bear. */
  const deliver = message =>
    fetch(`${publicUrl}/payments/webhook`, { method: 'POST', ...message }).then(
      ({ ok }) => ok,
      () => false
    );

  return { webhook, paidWebhook, returnUrl, deliver };
};
