import { TEST_LOGINS } from '../../dev/demo/testLogins.js';
import { TABLET } from '../journeys/support/journey.js';
import { openPayPage } from '../journeys/support/openPayPage.js';
import { makeCashback } from '../support/makeCashback.js';
import { makeOrder, makeShop } from '../support/makeOrders.js';
import { capture } from './support/capture.js';
import { tour } from './support/tour.js';

tour('the pharmacy’s orders', async ({ open, world }) => {
  const suma = await open(TEST_LOGINS.pharmacy);
  await suma.sees('K-');
  await capture(suma, 'pharmacy-orders', { withStates: true });
  await suma.tap(/Zoya.*New/);
  await capture(suma, 'pharmacy-order');
  await suma.tap('Reject');
  await capture(suma, 'pharmacy-reject');
  await suma.tap('Go back');

  await suma.page.setViewportSize(TABLET);
  await capture(suma, 'pharmacy-tablet', { withStates: true });
  await suma.tap(/^Closed/);
  await suma.tap(/Rejected/);
  await capture(suma, 'pharmacy-tablet-closed');

  const newcomer = await open((await makeShop(world)).chemist);
  await newcomer.sees('No orders yet');
  await capture(newcomer, 'pharmacy-empty');
});

tour('a family’s orders', async ({ open }) => {
  const meera = await open(TEST_LOGINS.patient);
  await meera.openTab('Bookings');
  await meera.tap('Orders');
  await meera.tap(/Out for delivery/);
  await capture(meera, 'order-on-its-way');
  await meera.tap('Back');
  await meera.tap(/Delivered.*Telmora/);
  await capture(meera, 'order-delivered');
  await meera.tap('Back');
  await capture(meera, 'order-cards');
  await meera.tap(/Order placed/);
  await meera.tap('Cancel order');
  await capture(meera, 'order-cancel');
});

tour('the wallet, and orders that it paid for', async ({ open, world }) => {
  const { patient, pharmacy } = await makeShop(world);
  const meera = await open(patient);
  await meera.openTab('Wallet');
  await meera.sees('No cash back yet');
  await capture(meera, 'wallet-empty');

  await makeCashback(world, patient, { cashbackPaise: 10000 });
  await makeCashback(world, patient, { start: '2027-01-08T10:30:00+05:30' });
  await makeOrder(world, patient, pharmacy, {
    useWallet: true,
    status: 'rejected',
    reason: 'Out of stock',
  });
  await meera.returnToApp();
  await meera.sees('Returned to wallet');
  await capture(meera, 'wallet', { withStates: true });

  await meera.tap(/Returned to wallet/);
  await capture(meera, 'order-refunded');
  await makeOrder(world, patient, pharmacy, { useWallet: true, status: 'pending_payment' });
  await meera.tap('Back');
  await meera.sees('₹100 of');
  await meera.tap(/Spent at checkout/);
  await capture(meera, 'order-unpaid', { withStates: true });

  const browser = await openPayPage(meera, /^Pay now/);
  await capture(browser, 'payment-stand-in');
  await browser.tap('Pay ₹55');
  await browser.sees('Payment received');
  await capture(browser, 'payment-return');
});
