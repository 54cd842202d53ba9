import { TEST_LOGINS } from '../../dev/demo/testLogins.js';
import { TABLET } from '../journeys/support/journey.js';
import { makePatient } from '../support/make.js';
import { capture } from './support/capture.js';
import { tour } from './support/tour.js';

const SEARCH = 'Search by brand or salt';

tour('finding medicines', async ({ open }) => {
  const meera = await open(TEST_LOGINS.patient);
  await meera.tap(/^Medicines/);
  await meera.sees('Buy again');
  await capture(meera, 'medicines', { withStates: true });

  await meera.type(SEARCH, 'qqqq');
  await meera.sees('No medicine by that name');
  await capture(meera, 'medicines-none');
  await meera.type(SEARCH, 'alprivna');
  await meera.sees('No exact match');
  await capture(meera, 'medicines-typo');
  await meera.tap(/^Alprivan/);
  await capture(meera, 'medicine-counter-only');
  await meera.tap('Back');

  await meera.type(SEARCH, 'telmisartan');
  await meera.tap(/^Telmora 40/);
  await meera.tap(/^Monthly · /);
  await meera.sees('Same salt, lower price');
  await capture(meera, 'medicine', { withStates: true });
  await meera.tap(/^Add to cart/);
  await capture(meera, 'medicines-results');

  await meera.type(SEARCH, '');
  await meera.tap(/^Order again: Sandhira/);
  await meera.sees('Kept for your next order');
  await capture(meera, 'checkout-repeat');
});

tour('cart and checkout', async ({ open }) => {
  const meera = await open(TEST_LOGINS.patient);
  await meera.tap(/^Medicines/);
  for (const name of ['Telmora 40', 'Calvera D3']) {
    await meera.type(SEARCH, name);
    await meera.tap(`Add ${name}`);
  }
  await meera.tap('View cart');
  await meera.tap('Monthly: Telmora 40');
  await capture(meera, 'cart', { withStates: true });
  await meera.tap('Change pharmacy');
  await capture(meera, 'cart-pharmacies');
  await meera.tap('Close');

  await meera.tap('Checkout');
  await capture(meera, 'checkout', { withStates: true });
  await meera.tap(/^Address, /);
  await capture(meera, 'checkout-addresses');
  await meera.tap('Close');
  await meera.text('To pay').scrollIntoViewIfNeeded();
  await capture(meera, 'checkout-bill');
});

tour('no pharmacy, and saved addresses', async ({ open, world }) => {
  const meera = await open(await makePatient(world, { cityId: 'blr' }));
  await meera.tap(/^Medicines/);
  await meera.tap(/^Add /);
  await meera.tap('Back');
  await meera.tap(/city$/);
  await meera.tap('Lucknow');
  await meera.tap(/^Medicines/);
  await capture(meera, 'medicines-no-pharmacy');
  await meera.tap('View cart');
  await capture(meera, 'cart-left-over');
  await meera.tap(/^Remove /);
  await capture(meera, 'cart-empty');

  await meera.restart();
  await meera.openTab('Settings');
  await meera.tap(/addresses/i);
  await capture(meera, 'addresses-none');
  await meera.tap('Add an address');
  await meera.type('House, street and area', '7, Gulmohar Marg, Aliganj');
  await meera.tap('Save');
  await capture(meera, 'address-form');
  await meera.type('PIN code', '226024');
  await meera.tap('Save');
  await capture(meera, 'addresses', { withStates: true });
  await meera.tap('Delete Lucknow');
  await capture(meera, 'address-delete');
});

tour('a pharmacy’s stock', async ({ open }) => {
  const suma = await open(TEST_LOGINS.pharmacy);
  await suma.openTab('Stock');
  await suma.tap(/^In stock: /);
  await capture(suma, 'stock', { withStates: true });
  await suma.tap(/printed MRP/);
  await capture(suma, 'stock-mrp');
  await suma.tap('Close');

  await suma.page.setViewportSize(TABLET);
  await capture(suma, 'stock-tablet');
  await suma.type('Search or add a medicine', 'qqqq');
  await suma.sees('No medicines here');
  await capture(suma, 'stock-none');
});
