import { makeCity, makePartner, makePatient } from '../support/make.js';
import { makeAddress, makeMedicine } from '../support/makeCatalogue.js';
import { makeOrder, makeShop } from '../support/makeOrders.js';
import { makeRecord, pdfSaying } from '../support/makeRecords.js';
import { expect, test } from './support/journey.js';
import { openPayPage } from './support/openPayPage.js';

const TELMORA = {
  name: 'Telmora 40',
  salt: 'Telmisartan',
  strength: '40 mg',
  sale: 'prescription',
};

test('acceptance check 2: a monthly and a regular ₹100 line come to ₹155', async ({
  open,
  world,
}) => {
  const { pharmacy, patient, chemist } = await makeShop(world);
  await makeMedicine(world, { ...TELMORA, stockedBy: [pharmacy] });
  const calvera = await makeMedicine(world, { name: 'Calvera D3', stockedBy: [pharmacy] });
  const meera = await open(patient);

  await meera.tap(/^Medicines/);
  await meera.tap('Add Calvera D3');
  await meera.type('Search by brand or salt', 'telmisratan 40mg');
  await meera.sees('No exact match');
  await meera.tap('Add Telmora 40');
  await meera.tap('Monthly: Telmora 40');
  await meera.tap('View cart');
  await meera.tap('Checkout');
  await meera.sees('You save ₹45');
  await meera.sees(/^Delivery\s*₹0$/);
  await meera.sees(/^To pay.*₹155$/);

  await test.step('the address and the prescription are added in place', async () => {
    await meera.tap('Add an address');
    await meera.type('House, street and area', '14, 9th Cross');
    await meera.type('PIN code', '5600');
    await meera.tap('Save');
    await meera.sees('Enter the six digits');
    await meera.type('PIN code', '560 011');
    await meera.tap('Save');
    await meera.tap('Attach a prescription');
    await meera.pickFiles('File', {
      name: 'Heart.pdf',
      mimeType: 'application/pdf',
      buffer: pdfSaying('Rx'),
    });
    await meera.sees('Attached');
  });

  await test.step('a total that has changed is shown before any money is taken', async () => {
    await chemist.patch(`/stock/${calvera.id}`, { mrpPaise: 11000 });
    await meera.tap('Pay ₹155');
    await meera.sees('The total has changed');
    expect((await patient.get('/orders')).items).toEqual([]);
  });

  await test.step('with the processor down, the order waits on its own page', async () => {
    world.processor.fail();
    await meera.tap('Pay ₹163');
    await meera.sees('We keep trying');
    world.processor.recover();
    await meera.returnToApp();
    const { page } = await openPayPage(meera, 'Pay now · ₹163');
    expect((await patient.get('/orders')).items).toMatchObject([
      { payUrl: page.url(), totalPaise: 16300, address: '14, 9th Cross, Bengaluru 560011' },
    ]);
  });

  await meera.tap('Back');
  await meera.tap(/^Medicines/);
  await expect(meera.control('Add Telmora 40')).toBeVisible();
});

test('the cart outlasts a restart, airplane mode and a change of city', async ({ open, world }) => {
  const { pharmacy } = await makeShop(world);
  const delhi = await makeCity(world, { name: 'Delhi' });
  await makeCity(world, { name: 'Lucknow' });
  const inDelhi = await makePartner(world, {
    type: 'pharmacy',
    name: 'Jamun Medicos',
    cityId: delhi.id,
    offer: false,
  });
  await makeMedicine(world, { name: 'Amlora C', stockedBy: [pharmacy, inDelhi] });
  await makeMedicine(world, { name: 'Zinvara 20', stockedBy: [pharmacy] });
  const patient = await makePatient(world);
  await makeAddress(patient, { cityId: delhi.id });
  const meera = await open(patient);

  await meera.tap(/^Medicines/);
  await meera.tap('Bengaluru');
  await meera.tap('Add Amlora C');
  await meera.tap(/^Zinvara 20/);
  await meera.tap('One more: Zinvara 20');
  await meera.tap('Add to cart · ₹160');
  await meera.sees('₹240');

  await meera.setOffline(true);
  await meera.restart();
  await meera.tap(/^Medicines/);
  await meera.tap('View cart');
  await meera.sees("You're offline");
  await meera.sees('Zinvara 20');
  await expect(meera.control('Checkout')).toBeDisabled();

  await meera.setOffline(false);
  await meera.tap('Add more medicines');
  await meera.tap('Back');
  await meera.tap(/city$/);
  await meera.tap('Lucknow');
  await meera.tap(/^Medicines/);
  await meera.sees('No partner pharmacy in your city yet');
  await meera.tap('Change city');
  await meera.tap('Delhi');
  await meera.tap('View cart');
  await meera.tap('Checkout');
  await meera.sees('Offer unavailable');
  await meera.sees('Not in this order');
  await openPayPage(meera, 'Pay ₹100');

  await meera.tap('Back');
  await meera.tap(/^Medicines/);
  await meera.tap('View cart');
  await meera.tap('Remove Zinvara 20');
  await meera.sees('Your cart is empty');
});

test('a repeat order takes three taps from Home to the payment page', async ({ open, world }) => {
  const { pharmacy, patient } = await makeShop(world);
  const { id: memberId } = await patient.post('/members', {
    name: 'Raghav',
    relation: 'parent',
    dob: '1955-03-02',
    sex: 'male',
  });
  const { id: medicineId } = await makeMedicine(world, { ...TELMORA, stockedBy: [pharmacy] });
  await makeAddress(patient);
  const wanted = {
    memberId,
    address: '2, Lake Road, Bengaluru 560004',
    items: [{ medicineId, qty: 2, monthly: true }],
    prescriptionRecordId: (await makeRecord(world, patient, { memberId })).id,
  };
  await makeOrder(world, patient, pharmacy, { ...wanted, status: 'delivered' });
  const meera = await open(patient);

  await meera.tap(/^Medicines/);
  await meera.tap('Order again: Telmora 40');
  const { page } = await openPayPage(meera, 'Pay ₹150');
  expect((await patient.get('/orders')).items[0]).toMatchObject({ ...wanted, payUrl: page.url() });
});
