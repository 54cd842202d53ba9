import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY, HOUR, MINUTE } from '../../../rules/time.js';
import { makePatient } from '../../support/make.js';
import { makeMedicine } from '../../support/makeCatalogue.js';
import { checkoutOf, makeOrder, makeShop } from '../../support/makeOrders.js';
import { makeRecord } from '../../support/makeRecords.js';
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

test('an order goes from payment to delivery, and each step is on its timeline', async () => {
  const { patient, chemist, order } = await shopWithOrder();
  assert.deepEqual(
    [order.subtotalPaise, order.discountPaise, order.deliveryPaise, order.totalPaise],
    [20000, 4500, 0, 15500]
  );
  assert.equal(order.paymentId, processor.linkAt(order.payUrl).payments[0].payment_id);

  for (const status of ['accepted', 'accepted', 'out_for_delivery', 'delivered']) {
    assert.equal((await move(chemist, order, status)).status, status);
  }
  const { events, refunds } = await patient.get(`/orders/${order.id}`);
  const steps = ['placed', 'accepted', 'out_for_delivery', 'delivered'];
  assert.deepEqual(
    events.map(({ status }) => status),
    ['pending_payment', ...steps]
  );
  assert.deepEqual(
    await noticesOf(patient),
    steps.map(step => `order_${step}`)
  );
  assert.deepEqual(refunds, []);
});

test('three packs at ₹19.99 are charged as 4798 paise, and the processor learns no name', async () => {
  const { patient, pharmacy } = await makeShop(world);
  const medicine = await makeMedicine(world, { mrpPaise: 1999, stockedBy: [pharmacy] });
  const order = await makeOrder(world, patient, pharmacy, {
    items: [{ medicineId: medicine.id, qty: 3 }],
  });

  const link = processor.linkAt(order.payUrl);
  assert.deepEqual([order.discountPaise, link.amount], [1199, 4798]);
  assert.doesNotMatch(JSON.stringify(link), /Calvera|Meera/);
});

test('a double tap on Pay makes one order and one link', async () => {
  const { patient, pharmacy } = await makeShop(world);
  const body = await checkoutOf(world, patient, pharmacy);
  const linksBefore = processor.links.length;

  const tap = () => patient.post('/orders', body, { 'idempotency-key': 'one-tap' });
  const [first, ...others] = await Promise.all([tap(), tap(), tap()]);
  assert.deepEqual(others, [first, first]);
  assert.equal((await patient.get('/orders')).items.length, 1);
  assert.equal(processor.links.length, linksBefore + 1);
});

test('a checkout that is refused says why, and changes nothing', async () => {
  const { patient, pharmacy } = await makeShop(world);
  const elsewhere = await makeShop(world);
  const body = await checkoutOf(world, patient, pharmacy);
  const daughter = await patient.post('/members', { name: 'Diya', relation: 'child' });
  const attaching = async (owner, fields) => ({
    prescriptionRecordId: (await makeRecord(world, owner, fields)).id,
  });
  const only = async (fields, totalPaise) => {
    const { id } = await makeMedicine(world, { stockedBy: [pharmacy], ...fields });
    return { items: [{ medicineId: id, qty: 1 }], totalPaise };
  };
  const linksBefore = processor.links.length;

  const refusals = [
    [{ totalPaise: 15400 }, { status: 409, code: 'total_changed', details: { totalPaise: 15500 } }],
    [{ partnerId: elsewhere.pharmacy.id }, { code: 'pharmacy_unavailable' }],
    [{ memberId: elsewhere.patient.memberId }, { status: 404 }],
    [await attaching(elsewhere.patient), { status: 404 }],
    [await attaching(patient, { memberId: daughter.id }), { code: 'wrong_prescription' }],
    [await attaching(patient, { type: 'bill' }), { code: 'wrong_prescription' }],
    [await only({ sale: 'prescription' }, 8000), { code: 'prescription_needed' }],
    [await only({ sale: 'counter_only' }, 8000), { code: 'counter_only' }],
    [await only({ mrpPaise: 100 }, 80), { code: 'total_too_small' }],
    [{ address: '  ' }, { status: 400 }],
    ...[0, -1, 1.5, 21].map(qty => [
      { items: [{ ...body.items[0], qty }] },
      { status: 400, message: /qty/ },
    ]),
  ];
  for (const [change, refusal] of refusals) {
    await assert.rejects(patient.post('/orders', { ...body, ...change }), refusal);
  }
  assert.deepEqual((await patient.get('/orders')).items, []);
  assert.equal(processor.links.length, linksBefore);

  const prescribed = {
    ...(await only({ sale: 'prescription' }, 8000)),
    ...(await attaching(patient)),
  };
  assert.equal((await patient.post('/orders', { ...body, ...prescribed })).totalPaise, 8000);
});

test('each side can make only its own moves, in their turn', async () => {
  const { patient, pharmacy, chemist, order } = await shopWithOrder();
  const unpaid = await makeOrder(world, patient, pharmacy, { status: 'pending_payment' });

  await assert.rejects(move(patient, unpaid, 'placed'), { status: 403 });
  await assert.rejects(move(patient, unpaid, 'cancelled'), { status: 409 });
  await assert.rejects(move(chemist, unpaid, 'accepted'), { status: 404 });
  await assert.rejects(move(patient, order, 'accepted'), { status: 403 });
  await assert.rejects(move(chemist, order, 'delivered'), { status: 409 });

  await move(chemist, order, 'accepted');
  await assert.rejects(move(patient, order, 'cancelled'), { status: 409, message: /being packed/ });
  await assert.rejects(move(chemist, order, 'rejected'), { status: 409 });
  await assert.rejects(move(chemist, order, 'cancelled'), { code: 'order_reason_needed' });

  const undelivered = await move(chemist, order, 'cancelled', 'Nobody was home');
  assert.equal(undelivered.events.at(-1).reason, 'Nobody was home');
  assert.deepEqual(refundsShown(undelivered), ['15500 requested to processor']);
});

test('cancel racing accept has one winner, and a refund only if cancel won', async () => {
  const { patient, pharmacy, chemist } = await makeShop(world);
  for (let round = 0; round < 8; round += 1) {
    const order = await makeOrder(world, patient, pharmacy);
    const racers = [
      () => move(patient, order, 'cancelled'),
      () => move(chemist, order, 'accepted'),
    ];
    const results = await Promise.allSettled(
      (round % 2 ? racers : racers.reverse()).map(go => go())
    );

    assert.deepEqual(
      results.flatMap(({ reason }) => reason?.status ?? []),
      [409]
    );
    const { status, refunds } = await stored(patient, order);
    assert.equal(status, results.find(({ value }) => value).value.status);
    assert.equal(refunds.length, status === 'cancelled' ? 1 : 0);
  }
});

test('an order that the pharmacy leaves for 24 hours is cancelled and refunded', async () => {
  const { patient, pharmacy, order } = await shopWithOrder();
  const answered = await makeOrder(world, patient, pharmacy, { status: 'accepted' });

  await wait(24 * HOUR - MINUTE);
  assert.equal((await stored(patient, order)).status, 'placed');
  await wait(MINUTE);
  assert.equal((await stored(patient, order)).events.at(-1).reason, 'unanswered');
  assert.equal(refundsMade(order).length, 1);
  assert.equal((await stored(patient, answered)).status, 'accepted');
});

test('a pharmacy counts, filters and searches the orders that were paid for', async () => {
  const { patient, pharmacy, chemist, order } = await shopWithOrder();
  const zoya = await makePatient(world, { cityId: pharmacy.cityId, name: "Zoya D'Souza" });
  const active = await makeOrder(world, zoya, pharmacy, { status: 'out_for_delivery' });
  const closed = await makeOrder(world, patient, pharmacy, { status: 'rejected' });
  await makeOrder(world, patient, pharmacy, { status: 'pending_payment' });
  const idsFor = async query =>
    (await chemist.get(`/orders?${new URLSearchParams(query)}`)).items.map(({ id }) => id);

  const { counts, next } = await chemist.get('/orders?limit=2');
  assert.deepEqual(counts, { all: 3, new: 1, active: 1, closed: 1 });
  assert.deepEqual(await idsFor({ after: next }), [order.id]);
  assert.deepEqual(await idsFor({ stage: 'new' }), [order.id]);
  assert.deepEqual(await idsFor({ stage: 'closed', q: 'meera' }), [closed.id]);
  for (const q of [`K-${active.number}`, `k${active.number}`, 'd’souza ZOYA', zoya.phone]) {
    assert.deepEqual(await idsFor({ q }), [active.id], q);
  }
  assert.deepEqual(await idsFor({ q: 'nobody' }), []);
});

test('a delivered monthly line brings one refill notice after 25 days, unless bought again', async () => {
  const { patient, order } = await shopWithOrder({ status: 'delivered' });
  const early = await shopWithOrder({ status: 'delivered' });
  const refillsOf = async user =>
    (await noticesOf(user)).filter(kind => kind === 'refill_due').length;
  const repeatsOf = async user =>
    (await user.get('/orders/repeats')).items.map(({ id, refillDue }) => [id, refillDue]);

  await wait(24 * DAY);
  assert.deepEqual([await refillsOf(patient), await repeatsOf(patient)], [0, [[order.id, false]]]);
  const again = await makeOrder(world, early.patient, early.pharmacy, {
    items: early.order.items,
    status: 'delivered',
  });

  world.clock.advance(DAY);
  await Promise.all([world.runJobs(), world.runJobs()]);
  assert.deepEqual([await refillsOf(patient), await repeatsOf(patient)], [1, [[order.id, true]]]);
  assert.equal(await refillsOf(early.patient), 0);
  assert.deepEqual(await repeatsOf(early.patient), [[again.id, false]]);
});

test('a pharmacy finds an order by its customer’s phone, typed with a leading 0', async () => {
  const shop = await makeShop(world);
  const { id } = await makeOrder(world, shop.patient, shop.pharmacy);
  const { items } = await shop.chemist.get(`/orders?q=${shop.patient.phone.replace('+91', '0')}`);
  assert.deepEqual(
    items.map(order => order.id),
    [id]
  );
});

test('an order is found by today’s names, and not by a deleted member’s', async () => {
  const { patient, pharmacy, chemist } = await makeShop(world);
  const child = { name: 'Diya', relation: 'child', dob: '2015-04-01', sex: 'female' };
  const { id: memberId } = await patient.post('/members', child);
  const { number } = await makeOrder(world, patient, pharmacy, { memberId, status: 'delivered' });
  const matches = (...searches) =>
    Promise.all(searches.map(async q => (await chemist.get(`/orders?q=${q}`)).items.length));

  await patient.patch(`/members/${memberId}`, { name: 'Tara' });
  await patient.patch('/me', { name: 'Kamala' });
  assert.deepEqual(await matches('diya', 'meera', 'tara', 'kamala'), [0, 0, 1, 1]);

  await patient.delete(`/members/${memberId}`);
  assert.deepEqual(await matches('tara', `K-${number}`), [0, 1]);
});
