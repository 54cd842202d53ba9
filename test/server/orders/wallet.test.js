import assert from 'node:assert/strict';
import { test } from 'node:test';

import { after, HOUR, MINUTE } from '../../../rules/time.js';
import { creditCashback } from '../../../server/operations/wallet/creditCashback.js';
import { reverseCashback } from '../../../server/operations/wallet/reverseCashback.js';
import { makeCashback } from '../../support/makeCashback.js';
import { checkoutOf, makeShop } from '../../support/makeOrders.js';
import { pay } from '../../support/pay.js';
import { move, noticesOf, refundsShown, stored, wait, world } from './support.js';

/** A patient with these credits, and `checkOut`, which orders ₹155 with the wallet switched on. */
const shopWithCredits = async (...credits) => {
  const shop = await makeShop(world);
  const { patient, pharmacy } = shop;
  const visits = await Promise.all(credits.map(credit => makeCashback(world, patient, credit)));
  const body = await checkoutOf(world, patient, pharmacy, { useWallet: true });
  return {
    ...shop,
    visits,
    checkOut: change => patient.post('/orders', { ...body, ...change }),
    balances: async () => {
      const { balancePaise, spendablePaise } = await patient.get('/wallet');
      return [balancePaise, spendablePaise];
    },
  };
};

test('a visit is credited once, and the credit leads to it', async () => {
  const { patient, visits } = await shopWithCredits({});
  await world.database.transaction(tx => creditCashback(tx, visits[0], world.clock.now()));

  const { items } = await patient.get('/wallet');
  assert.deepEqual(
    items.map(txn => [txn.amountPaise, txn.reason, txn.appointmentId]),
    [[20000, 'opd_cashback', visits[0].id]]
  );
  assert.deepEqual(await noticesOf(patient), ['cashback_credited']);
});

test('the balance pays only when asked, and then can pay a whole order', async () => {
  const { patient, checkOut, balances } = await shopWithCredits({});
  assert.equal((await checkOut({ useWallet: undefined })).walletPaise, 0);

  const order = await checkOut();
  assert.deepEqual([order.status, order.payUrl, order.totalPaise], ['placed', null, 15500]);
  assert.deepEqual(await balances(), [4500, 4500]);
  assert.equal((await patient.get('/wallet')).items[0].orderId, order.id);

  assert.deepEqual(refundsShown(await move(patient, order, 'cancelled')), [
    '15500 processed to wallet',
  ]);
  assert.deepEqual(await balances(), [20000, 20000]);
});

test('a split payment leaves the processor at least ₹1, and each part goes back where it came from', async () => {
  const { chemist, checkOut, balances } = await shopWithCredits({ cashbackPaise: 15450 });
  const order = await checkOut();
  assert.equal((await pay(world, order.payUrl)).amount, 100);

  const rejected = await move(chemist, order, 'rejected');
  assert.deepEqual(refundsShown(rejected), [
    '100 requested to processor',
    '15400 processed to wallet',
  ]);
  assert.deepEqual(await balances(), [15450, 15450]);
});

test('two checkouts at once cannot spend one balance twice', async () => {
  const { checkOut, balances } = await shopWithCredits({});
  const orders = await Promise.all([checkOut(), checkOut(), checkOut()]);
  assert.deepEqual(
    orders.map(order => order.walletPaise).sort((a, b) => a - b),
    [0, 4500, 15500]
  );
  assert.deepEqual(await balances(), [0, 0]);
});

test('a lapsed order returns its share of the balance once, even if it is then paid', async () => {
  const { patient, checkOut, balances } = await shopWithCredits({ cashbackPaise: 5000 });
  const order = await checkOut();
  await wait(20 * MINUTE);
  await pay(world, order.payUrl);

  assert.deepEqual(await balances(), [5000, 5000]);
  assert.deepEqual(refundsShown(await stored(patient, order)), [
    '10500 requested to processor',
    '5000 processed to wallet',
  ]);
});

test('cash back cannot be spent before its visit starts', async () => {
  const { checkOut, balances } = await shopWithCredits({ start: after(world.clock.now(), HOUR) });
  assert.equal((await checkOut()).walletPaise, 0);
  assert.deepEqual(await balances(), [20000, 0]);
  world.clock.advance(HOUR);
  assert.deepEqual(await balances(), [20000, 20000]);
});

test('a credit is reversed once, and what was spent of it becomes a debt', async () => {
  const { patient, visits, checkOut, balances } = await shopWithCredits({});
  await checkOut();
  await reverseCashback(world, visits[0].id);
  assert.equal((await reverseCashback(world, visits[0].id)).isRepeat, true);
  assert.deepEqual(await balances(), [-15500, 0]);

  await makeCashback(world, patient);
  assert.deepEqual(await balances(), [4500, 4500]);
});

test('at most ₹1,000 is spent in one of India’s calendar months, not counting what came back', async () => {
  world.clock.set('2027-01-31T23:59:00+05:30');
  const { patient, checkOut, balances } = await shopWithCredits(...Array(7).fill({}));
  const orders = [];
  for (let count = 0; count < 7; count += 1) orders.push(await checkOut());
  assert.equal(orders.at(-1).walletPaise, 7000);
  assert.deepEqual(await balances(), [40000, 0]);

  await move(patient, orders[0], 'cancelled');
  assert.deepEqual(await balances(), [55500, 15500]);
  world.clock.advance(MINUTE);
  assert.deepEqual(await balances(), [55500, 55500]);
});
