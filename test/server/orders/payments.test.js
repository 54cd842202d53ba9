import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY, HOUR, MINUTE, SECOND } from '../../../rules/time.js';
import { sql } from '../../../server/database/sql.js';
import { jobs } from '../../../server/jobs/payments.js';
import { retryRefund } from '../../../server/operations/payments/retryRefund.js';
import { createServices } from '../../../server/services/createServices.js';
import { checkoutOf, makeShop } from '../../support/makeOrders.js';
import { openReturnPage, pay, sendWebhook } from '../../support/pay.js';
import {
  move,
  noticesOf,
  refundsMade,
  refundsShown,
  shopWithOrder,
  stored,
  wait,
  world,
} from './support.js';

const { processor } = world;
const shopWithUnpaidOrder = () => shopWithOrder({ status: 'pending_payment' });

test('with the app killed and no webhook, the sweep places a paid order', async () => {
  const { patient, order } = await shopWithUnpaidOrder();
  processor.capture(order.payUrl);
  assert.equal((await stored(patient, order)).status, 'pending_payment');

  await wait(10 * SECOND);
  assert.equal((await stored(patient, order)).status, 'placed');
});

test('with no webhook, opening a paid order places it', async () => {
  const { patient, order } = await shopWithUnpaidOrder();
  processor.capture(order.payUrl);
  assert.equal((await patient.get(`/orders/${order.id}`)).status, 'placed');
});

test('after a 429 the processor is not asked about links, until it takes a call again', async () => {
  const { patient, order } = await shopWithUnpaidOrder();
  const statusNow = async () => (await patient.get(`/orders/${order.id}`)).status;
  processor.capture(order.payUrl);
  processor.fail({ status: 429, times: 1 });
  assert.deepEqual([await statusNow(), await statusNow()], ['pending_payment', 'pending_payment']);

  await shopWithUnpaidOrder();
  assert.equal(await statusNow(), 'placed');
});

test('repeated news of a payment places the order once, and an old failure undoes nothing', async () => {
  const { patient, chemist, order } = await shopWithUnpaidOrder();
  const link = processor.capture(order.payUrl);
  const payment = { id: link.payments[0].payment_id };
  const news = () => [
    openReturnPage(world, link),
    sendWebhook(world, processor.paidWebhook(link)),
    sendWebhook(world, processor.webhook('payment.captured', { payment })),
    sendWebhook(world, processor.webhook('order.paid', { payment })),
  ];
  await Promise.all([...news(), ...news()]);
  await move(chemist, order, 'accepted');
  await sendWebhook(world, processor.webhook('payment.failed', { payment }));
  await sendWebhook(
    world,
    processor.webhook('payment_link.expired', { payment_link: { ...link, status: 'expired' } })
  );

  const { events, refunds } = await stored(patient, order);
  assert.deepEqual(
    events.map(({ status }) => status),
    ['pending_payment', 'placed', 'accepted']
  );
  assert.deepEqual(refunds, []);
});

test('a forged or altered webhook is refused, and even a signed one proves no payment', async () => {
  const { patient, order } = await shopWithUnpaidOrder();
  const claim = { ...processor.linkAt(order.payUrl), status: 'paid', amount_paid: 15500 };
  const { body, headers } = processor.webhook('payment_link.paid', { payment_link: claim });

  const forgeries = [
    { body, headers: { 'content-type': 'application/json' } },
    { body, headers: { ...headers, 'x-razorpay-signature': 'a'.repeat(64) } },
    { body: `${body} `, headers },
  ];
  for (const forgery of forgeries) {
    await assert.rejects(sendWebhook(world, forgery), { status: 400, code: 'bad_signature' });
  }
  await sendWebhook(world, { body, headers });
  assert.equal((await stored(patient, order)).status, 'pending_payment');
});

test('a payment of the wrong amount buys nothing, and goes back when the order lapses', async () => {
  const { patient, order } = await shopWithUnpaidOrder();
  const link = processor.capture(order.payUrl, 15000);

  await assert.rejects(sendWebhook(world, processor.paidWebhook(link)), { code: 'wrong_amount' });
  assert.equal((await patient.get(`/orders/${order.id}`)).status, 'pending_payment');
  await wait(20 * MINUTE);
  assert.deepEqual(refundsShown(await stored(patient, order)), ['15000 processed to processor']);
});

test('the return page speaks the user’s language, leads to the app and refuses an altered address', async () => {
  const { patient, order } = await shopWithUnpaidOrder();
  await patient.patch('/me', { language: 'hi' });
  const link = processor.capture(order.payUrl);

  const altered = await openReturnPage(world, link, address => address.replace('=pay_', '=pay_0'));
  assert.equal(altered.status, 400);
  processor.fail();
  assert.match((await openReturnPage(world, link)).html, /पुष्टि हो रही है/);
  assert.equal((await stored(patient, order)).status, 'pending_payment');

  processor.recover();
  assert.match((await openReturnPage(world, link)).html, /भुगतान मिल गया.*href="kushal:\/\//s);
  assert.equal((await stored(patient, order)).status, 'placed');
});

test('a checkout outlasts a failing processor and a lost reply, with one link', async () => {
  const { patient, pharmacy } = await makeShop(world);
  const body = await checkoutOf(world, patient, pharmacy);
  const checkOut = () => patient.post('/orders', body, { 'idempotency-key': 'same' });
  const linksBefore = processor.links.length;

  for (const status of [500, 429, 401]) {
    processor.fail({ status });
    await assert.rejects(checkOut(), { status: 503, code: 'payments_unavailable' });
    processor.recover();
  }
  processor.fail({ on: /POST/, loseReply: true });
  assert.equal((await checkOut()).payUrl, processor.links.at(-1).short_url);
  assert.equal(processor.links.length, linksBefore + 1);
  assert.equal((await patient.get('/orders')).items.length, 1);
});

test('an unpaid order lapses after 20 minutes, and money that comes two days late goes back', async () => {
  const { patient, chemist, order } = await shopWithUnpaidOrder();
  await wait(20 * MINUTE - SECOND);
  assert.equal((await stored(patient, order)).status, 'pending_payment');
  await wait(SECOND);
  assert.equal((await stored(patient, order)).events.at(-1).reason, 'unpaid');

  await wait(2 * DAY);
  const link = processor.capture(order.payUrl);
  await wait(3 * HOUR);
  const lapsed = await stored(patient, order);
  assert.deepEqual(
    [lapsed.status, ...refundsShown(lapsed)],
    ['cancelled', '15500 processed to processor']
  );

  await pay(world, order.payUrl);
  assert.match((await openReturnPage(world, link)).html, /money is coming back/);
  assert.deepEqual(await noticesOf(patient), ['order_unpaid', 'payment_late', 'refund_processed']);
  assert.deepEqual((await chemist.get('/orders')).items, []);
});

test('a link that was made late is cancelled when its order lapses', async () => {
  const { patient, pharmacy } = await makeShop(world);
  processor.fail();
  const { body } = await patient.send(
    'POST',
    '/orders',
    await checkoutOf(world, patient, pharmacy)
  );
  processor.recover();
  await wait(5 * MINUTE);
  const { payUrl } = await stored(patient, { id: body.details.orderId });
  assert.equal(processor.linkAt(payUrl).status, 'created');

  await wait(15 * MINUTE);
  assert.equal(processor.linkAt(payUrl).status, 'cancelled');
});

test('a lapsed link is watched for three days, and until the processor has answered once more', async () => {
  const [{ patient, order }] = [await shopWithUnpaidOrder(), await shopWithUnpaidOrder()];
  processor.fail();
  processor.capture(order.payUrl);
  await wait(20 * MINUTE);
  await wait(4 * DAY);
  assert.equal((await stored(patient, order)).status, 'cancelled');

  processor.recover();
  await wait(3 * HOUR);
  assert.equal(refundsMade(order).length, 1);
  assert.equal(await world.database.value(sql`select count(next_check_at) from charges`), 0);
});

test('a refund whose reply was lost is made exactly once, also by a restarted server', async () => {
  const { patient, order } = await shopWithOrder({ status: 'rejected' });
  processor.fail({ on: /POST .*refund/, loseReply: true, times: 1 });
  await world.runJobs();
  assert.equal(refundsMade(order).length, 1);
  assert.equal((await stored(patient, order)).refunds[0].status, 'requested');

  world.clock.advance(5 * SECOND);
  const restarted = { ...createServices(world.settings), clock: world.clock, log: world.log };
  await Promise.all(jobs.map(job => job.run(restarted)));
  await restarted.database.close();
  assert.equal(refundsMade(order).length, 1);
  assert.deepEqual(refundsShown(await stored(patient, order)), ['15500 processed to processor']);
});

test('a pending refund ends by its webhook, or else by being asked about', async () => {
  processor.newRefundStatus = 'pending';
  const shops = [
    await shopWithOrder({ status: 'rejected' }),
    await shopWithOrder({ status: 'cancelled' }),
  ];
  const statuses = () =>
    Promise.all(
      shops.map(async ({ patient, order }) => (await stored(patient, order)).refunds[0].status)
    );
  await world.runJobs();

  const [refund] = shops.map(({ order }) =>
    Object.assign(refundsMade(order)[0], { status: 'processed' })
  );
  const event = processor.webhook('refund.processed', { refund });
  processor.fail({ times: 1 });
  await assert.doesNotReject(sendWebhook(world, event));
  await sendWebhook(world, event);
  assert.deepEqual(await statuses(), ['processed', 'requested']);
  await wait(5 * SECOND);
  assert.deepEqual(await statuses(), ['processed', 'processed']);
});

test('a failed refund is shown, and the operator can send it again once', async () => {
  processor.newRefundStatus = 'failed';
  const { patient, order } = await shopWithOrder({ status: 'rejected' });
  await world.runJobs();
  assert.deepEqual(refundsShown(await stored(patient, order)), ['15500 failed to processor']);
  assert.equal((await noticesOf(patient)).at(-1), 'refund_failed');

  processor.newRefundStatus = 'processed';
  await retryRefund(world, order.refunds[0].id);
  await assert.rejects(retryRefund(world, order.refunds[0].id), { code: 'refund_not_failed' });
  await world.runJobs();
  assert.deepEqual(
    refundsMade(order).map(({ status }) => status),
    ['failed', 'processed']
  );
});

test('a refund that the processor refuses is tried for three days before it fails', async () => {
  const { patient, order } = await shopWithOrder({ status: 'rejected' });
  processor.fail({ on: /POST .*refund/, status: 400 });
  await wait(2 * DAY);
  assert.equal((await stored(patient, order)).refunds[0].status, 'requested');
  await wait(DAY);
  assert.equal((await stored(patient, order)).refunds[0].status, 'failed');
});

test('money that the operator already sent back from the dashboard is not sent again', async () => {
  const { patient, order } = await shopWithOrder({ status: 'rejected' });
  await world.payments.refund({
    paymentId: order.paymentId,
    amountPaise: 15500,
    key: 'from-the-dashboard',
  });
  await world.runJobs();
  assert.equal(refundsMade(order).length, 1);
  assert.equal((await stored(patient, order)).refunds[0].status, 'processed');
});
