import assert from 'node:assert/strict';
import { test } from 'node:test';

import { quotesFor } from '../../rules/cart.js';
import { readPack } from '../../rules/packs.js';

test('checkout prefers the most of the cart, then the cheapest, then the nearest', () => {
  const pharmacies = Object.entries({ partial: 0, dear: 1, far: 9, near: 2, none: 0 }).map(
    ([id, distanceKm]) => ({ id, distanceKm })
  );
  const offersOf = prices =>
    Object.entries(prices).map(([partnerId, mrpPaise]) => ({
      partnerId,
      mrpPaise,
      discountPct: 20,
    }));
  const usual = { dear: 12000, far: 10000, near: 10000 };
  const medicines = [
    { id: 'a', sale: 'otc', offers: offersOf({ ...usual, partial: 100 }) },
    { id: 'b', sale: 'otc', offers: offersOf(usual) },
    { id: 'c', sale: 'counter_only', offers: offersOf({ dear: 100, none: 100 }) },
  ];
  const lines = medicines.map(({ id }) => ({ medicineId: id, qty: 1, monthly: id === 'a' }));

  const quotes = quotesFor(lines, { pharmacies, medicines });
  assert.deepEqual(
    quotes.map(({ pharmacy }) => pharmacy.id),
    ['near', 'far', 'dear', 'partial']
  );
  assert.equal(quotes[0].totalPaise, 15500);
});

test('a pack size is read as it is printed, or not at all', () => {
  const packs = {
    "10's": '10 piece',
    'Strip of 15 tablets': '15 piece',
    '2x15': '30 piece',
    '3 × 10': '30 piece',
    '2.5ml Vial': '2.5 ml',
    '1 Litre': '1000 ml',
    '100 gm Plastic Jar': '100 g',
    Vial: null,
    '10 vials of 2 ml': null,
  };
  for (const [text, expected] of Object.entries(packs)) {
    const pack = readPack(text);
    assert.equal(pack && `${pack.amount} ${pack.unit}`, expected, text);
  }
});
