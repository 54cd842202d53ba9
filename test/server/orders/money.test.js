import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { isUnfulfilled } from '../../../rules/orders.js';
import { sumOf } from '../../../rules/pricing.js';
import { DAY, MINUTE, SECOND } from '../../../rules/time.js';
import { jobs } from '../../../server/jobs/payments.js';
import { makePatient } from '../../support/make.js';
import { makeCashback } from '../../support/makeCashback.js';
import { checkoutOf, makeShop } from '../../support/makeOrders.js';
import { openReturnPage, pay, sendWebhook } from '../../support/pay.js';
import { refundsMade, stored, world } from './support.js';

const { processor } = world;
const { pharmacy, chemist } = await makeShop(world);

const sweepAfter = async ms => {
  world.clock.advance(ms);
  for (const job of jobs) await job.run(world);
};
const ask = async (caller, { id }, status) => {
  const reply = await caller.send('POST', `/orders/${id}/status`, { status, reason: 'Made up' });
  assert.ok([200, 404, 409].includes(reply.status), reply.body.code);
};
const ifPaid = (order, tell) => {
  const link = processor.linkAt(order.payUrl);
  return link.payments && tell(link);
};

const HAPPENINGS = {
  pay: order => pay(world, order.payUrl),
  paySilently: order => processor.capture(order.payUrl),
  webhook: order => ifPaid(order, link => sendWebhook(world, processor.paidWebhook(link))),
  comeBack: order => ifPaid(order, link => openReturnPage(world, link)),
  refresh: (order, patient) => patient.get(`/orders/${order.id}`),
  sweep: () => sweepAfter(30 * SECOND),
  lapse: () => sweepAfter(20 * MINUTE),
  cancel: (order, patient) => ask(patient, order, 'cancelled'),
  accept: order => ask(chemist, order, 'accepted'),
  reject: order => ask(chemist, order, 'rejected'),
  failToDeliver: order => ask(chemist, order, 'cancelled'),
  loseReplies: () => processor.fail({ on: /POST/, loseReply: true, times: 2 }),
  breakDown: () => processor.fail({ times: 2 }),
};

/** Moments in turn, each with up to three happenings at once. */
const stories = fc.array(
  fc.array(fc.constantFrom(...Object.keys(HAPPENINGS)), { minLength: 1, maxLength: 3 }),
  { minLength: 2, maxLength: 7 }
);

/** One story for each ending, since the winners of the random races vary. */
const examples = ['lapse', 'lapse pay', 'pay', 'pay accept', 'pay cancel', 'pay reject'].map(
  story => [story.split(' ').map(name => [name]), 5000]
);

test('whatever happens in whatever order, captured money is kept for a live order or refunded', async () => {
  const endings = new Set();

  const balancesOut = async (story, cashbackPaise) => {
    const patient = await makePatient(world, { cityId: pharmacy.cityId });
    await makeCashback(world, patient, { cashbackPaise });
    const order = await patient.post(
      '/orders',
      await checkoutOf(world, patient, pharmacy, { useWallet: true })
    );

    for (const moment of story)
      await Promise.all(moment.map(name => HAPPENINGS[name](order, patient)));
    processor.recover();
    await sweepAfter(4 * DAY);

    const end = await stored(patient, order);
    const captured = processor.linkAt(order.payUrl).amount_paid;
    const refunded = sumOf(refundsMade(order), ({ amount }) => amount);
    const fromWallet = cashbackPaise - (await patient.get('/wallet')).balancePaise;
    const kept = isUnfulfilled(end) ? [0, 0] : [15500 - cashbackPaise, cashbackPaise];

    assert.deepEqual([captured - refunded, fromWallet], kept);
    assert.equal(
      sumOf(end.refunds, refund => refund.amountPaise),
      refunded + cashbackPaise - fromWallet
    );
    assert.ok(end.refunds.every(({ status }) => status === 'processed'));
    assert.ok(end.events.filter(({ status }) => status === 'placed').length <= 1);
    endings.add(end.placedAt ? end.status : `lapsed ${captured ? 'and paid' : 'unpaid'}`);
  };

  await fc.assert(fc.asyncProperty(stories, fc.constantFrom(0, 5000), balancesOut), {
    seed: 2027,
    numRuns: 80,
    examples,
  });
  assert.deepEqual([...endings].sort(), [
    'accepted',
    'cancelled',
    'lapsed and paid',
    'lapsed unpaid',
    'placed',
    'rejected',
  ]);
});
