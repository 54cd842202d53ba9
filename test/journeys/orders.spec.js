import { makeCashback } from '../support/makeCashback.js';
import { makeAddress, makeMedicine } from '../support/makeCatalogue.js';
import { makeOrder, makeShop } from '../support/makeOrders.js';
import { makeRecord } from '../support/makeRecords.js';
import { expect, TABLET, test } from './support/journey.js';
import { openPayPage } from './support/openPayPage.js';

const seesHeading = ({ page }, name) => expect(page.getByRole('heading', { name })).toBeVisible();

test('an order goes from search to delivered, with patient and pharmacy in two windows', async ({
  open,
  world,
}) => {
  const { pharmacy, patient, chemist } = await makeShop(world);
  await makeMedicine(world, {
    name: 'Telmora 40',
    salt: 'Telmisartan',
    sale: 'prescription',
    stockedBy: [pharmacy],
  });
  await Promise.all([
    makeAddress(patient),
    makeRecord(world, patient),
    makeCashback(world, patient, { cashbackPaise: 3000 }),
  ]);
  const [meera, suma] = await Promise.all([open(patient), open(chemist, { viewport: TABLET })]);
  await suma.sees('No orders yet');

  await meera.tap(/^Medicines/);
  await meera.type('Search by brand or salt', 'telmisartan');
  await meera.tap('Add Telmora 40');
  await meera.tap('View cart');
  await meera.tap('Checkout');
  await meera.tap('Attach a prescription');
  await meera.tap(/Blood pressure tablets/);
  await meera.tap(/^Use wallet balance/);

  await test.step('a failed payment can be tried again from the order', async () => {
    const first = await openPayPage(meera, 'Pay ₹50');
    await first.tap('Fail');
    await first.sees('The payment failed');
    await first.page.close();
    await seesHeading(meera, 'Payment pending');

    const second = await openPayPage(meera, 'Pay now · ₹50');
    await second.tap('Pay ₹50');
    await expect(second.control('Back to Kushal')).toHaveAttribute('href', 'kushal://');
    await second.sees('Payment received');
    await second.page.close();
    await meera.returnToApp();
    await seesHeading(meera, 'Order placed');
  });

  await test.step('the order reaches the counter by itself, with its prescription', async () => {
    await suma.tap(/Meera Nadkar.*₹80.*New/);
    await suma.tap('Open prescription');
    await seesHeading(suma, 'Blood pressure tablets');
    await suma.tap('Back');
  });

  await suma.control('Accept order').dblclick({ delay: 50 });
  await expect(suma.control('Out for delivery')).toBeEnabled();
  await meera.returnToApp();
  await meera.sees('Accepted orders cannot be cancelled');
  await expect(meera.control('Cancel order')).toBeDisabled();

  await suma.tap('Out for delivery');
  await suma.tap('Mark delivered');
  await suma.sees('Closed (1)');
  await meera.returnToApp();
  await seesHeading(meera, 'Delivered');
  await meera.sees('₹30 of this came from your wallet');

  await test.step('the clerk sets a new printed MRP', async () => {
    await suma.openTab('Stock');
    await suma.tap(/printed MRP of Telmora 40/);
    await suma.type('Printed MRP', 'Rs. 110/-');
    await suma.tap('Save');
    await suma.sees('₹110');
  });

  await test.step('a wallet payment whose reply is lost is not paid again by card', async () => {
    await makeCashback(world, patient, { cashbackPaise: 8800 });
    await meera.tap('Order again');
    await meera.sees('Pay ₹88 from');
    await meera.tap(/^Use wallet balance/);
    const loseReply = route => route.fetch().then(() => route.abort());
    await meera.page.route('**/orders', loseReply, { times: 1 });
    await meera.tap('Pay from wallet');
    await meera.tap('Pay ₹88');
    await seesHeading(meera, 'Order placed');
    expect((await patient.get('/orders')).items).toHaveLength(2);
  });
});

test('acceptance check 12: a pharmacy rejects a placed order, and a refund is requested', async ({
  open,
  world,
}) => {
  const { pharmacy, patient, chemist } = await makeShop(world);
  const order = await makeOrder(world, patient, pharmacy);
  await makeOrder(world, patient, pharmacy);
  world.processor.newRefundStatus = 'pending';
  const [meera, suma] = await Promise.all([open(patient), open(chemist)]);

  await suma.sees('K-1002');
  await suma.type('Order or patient', 'k-1001');
  await suma.doesNotSee('K-1002');
  await suma.tap(/K-1001/);
  await suma.tap('Reject');
  await suma.tap('Reject order');
  await suma.sees('Choose or type a reason');
  await suma.tap('Out of stock');
  await suma.tap('Reject order');
  await suma.sees('Refund requested');

  await meera.openTab('Bookings');
  await meera.tap('Orders');
  await meera.tap(/K-1001/);
  await seesHeading(meera, 'Rejected');
  await meera.sees('By the pharmacy · Out of stock');
  await meera.sees('Refund requested');
  await expect
    .poll(() => world.processor.refunds)
    .toMatchObject([{ payment_id: order.paymentId, amount: 15500 }]);

  await test.step('the patient cancels another, but not while offline', async () => {
    await meera.tap('Back');
    await meera.setOffline(true);
    await meera.tap(/K-1002/);
    await meera.sees("You're offline");
    await expect(meera.control('Cancel order')).toBeDisabled();

    await meera.setOffline(false);
    await meera.tap('Cancel order');
    await meera.sees('All ₹155 goes back');
    await meera.tap('Cancel order');
    await seesHeading(meera, 'Cancelled');
    await meera.sees('Refund requested');
  });
});
