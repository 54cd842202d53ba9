import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { distanceKm } from '../../rules/distance.js';
import { billFor, cashbackFor, medicineDiscountPct, priceAfter } from '../../rules/pricing.js';
import { PROBLEMS } from '../../rules/problems/index.js';
import {
  addDays,
  ageAt,
  indiaDate,
  indiaInstant,
  indiaMinute,
  weekdayOf,
} from '../../rules/time.js';
import { readDecimal, readMobile, readRupees } from '../../rules/typed.js';

const reads = (read, expected, ...texts) => {
  for (const text of texts) assert.equal(read(text), expected, text);
};

test('a discount is taken on the whole line and rounded down', () => {
  const bill = billFor([
    { mrpPaise: 1999, qty: 3, discountPct: medicineDiscountPct({ offer: true }) },
  ]);
  assert.deepEqual(bill, {
    subtotalPaise: 5997,
    discountPaise: 1199,
    deliveryPaise: 0,
    totalPaise: 4798,
  });
  assert.equal(priceAfter(100000, 34), 66000);
});

test('a bill is whole paise that add up', () => {
  const line = fc.record({
    mrpPaise: fc.integer({ min: 1, max: 1e7 }),
    qty: fc.integer({ min: 1, max: 20 }),
    discountPct: fc.constantFrom(0, 20, 25),
  });
  const addsUp = lines => {
    const { subtotalPaise, discountPaise, totalPaise } = billFor(lines);
    return Number.isInteger(totalPaise) && totalPaise + discountPaise === subtotalPaise;
  };
  fc.assert(fc.property(fc.array(line, { maxLength: 30 }), addsUp), { seed: 1 });
});

test('cash back is the lesser of the fee and ₹200, and nothing without the offer', () => {
  assert.equal(cashbackFor({ feePaise: 60000, offer: true }), 20000);
  assert.equal(cashbackFor({ feePaise: 15000, offer: true }), 15000);
  assert.equal(cashbackFor({ feePaise: 60000, offer: false }), 0);
});

test('days turn at midnight in India', () => {
  assert.equal(indiaDate('2027-01-07T18:29:59Z'), '2027-01-07');
  assert.equal(indiaDate('2027-01-07T18:30:00Z'), '2027-01-08');
  assert.equal(indiaInstant('2027-01-08', 9 * 60).toISOString(), '2027-01-08T03:30:00.000Z');
  assert.equal(indiaMinute('2027-01-08T03:30:00Z'), 9 * 60);
  assert.equal(addDays('2028-02-28', 2), '2028-03-01');
  assert.equal(weekdayOf('2027-01-10'), 7);
  assert.equal(ageAt('2009-01-08', '2027-01-07T18:29:00Z'), 17);
  assert.equal(ageAt('2009-01-08', '2027-01-07T18:30:00Z'), 18);
});

test('a mobile number reads the same however it is typed', () => {
  reads(
    readMobile,
    '+919100012345',
    '9100012345',
    '+91 91000-12345',
    '091000 12345',
    '919100012345',
    '+91 (0) 9100012345',
    '९१०००१२३४५',
    '\u202a+91\u00a091000\u201112345\u202c'
  );
  reads(readMobile, null, '5100012345', '910001234', '+1 9100012345', '9.1E+11', '');
});

test('measurements and rupees read as people write them, and never by a guess', () => {
  reads(readDecimal, 70.5, '70,5', ' 70.5 ', '७०.५');
  reads(readDecimal, null, '1,000', '7 0', '-5', '1e2', '');
  reads(readRupees, 10023450, '₹1,00,234.50', '100,234.5', 'INR 100234.500');
  reads(readRupees, 6000, 'Rs. 60/-', '60', 'rs60.', '60 INR', 'रु 60');
  reads(readRupees, null, '12,50', '1.234', '-5', 'free', '');
});

test('Bengaluru is about 1,740 km from Delhi', () => {
  assert.equal(
    Math.round(distanceKm({ lat: 12.97, lon: 77.59 }, { lat: 28.61, lon: 77.21 })),
    1740
  );
});

test('every problem has a status and a sentence in each language', () => {
  for (const [code, { status, en, hi }] of Object.entries(PROBLEMS)) {
    assert.ok(status >= 400 && en, code);
    assert.match(String(hi), /[\u0900-\u097f]/u, code);
  }
});
