import assert from 'node:assert/strict';
import { Readable } from 'node:stream';
import { test } from 'node:test';

import fc from 'fast-check';

import { date, dateTime, dayFirst } from '../../../server/admin/imports/cells/dates.js';
import { percent, price } from '../../../server/admin/imports/cells/numbers.js';
import { anyPhone } from '../../../server/admin/imports/cells/text.js';
import {
  closingTime,
  openingTime,
  timeOfDay,
  weekdays,
} from '../../../server/admin/imports/cells/times.js';
import { readSheet } from '../../../server/admin/imports/readSheet.js';
import { Refusal } from '../../../server/admin/Refusal.js';

const reads = (read, value, ...cells) =>
  cells.forEach(cell => assert.deepEqual(read(cell), value, cell));
const refuses = (read, ...cells) =>
  cells.forEach(cell => assert.throws(() => read(cell), Refusal, cell));

test('dates are read day first or as ISO, and never guessed', () => {
  reads(date, '2028-04-03', '2028-04-03', '03/04/2028', '3-4-28', '3.4.2028', '03-Apr-28');
  reads(date, '2028-04-03', '3rd April 2028', 'April 3, 2028', '2028-04-03 00:00:00', '०३/०४/२०२८');
  refuses(date, '04/13/2028', '30/02/2028', '46846', 'Apr-28', '3/4', '0028-04-03', 'soon');
});

test('a date that reads both ways is refused once its column shows a month-first one', () => {
  const read = dayFirst(date)(null, ['03/31/2028', '04/03/2028']);
  refuses(read, '03/31/2028', '04/03/2028');
  reads(read, '2028-04-04', '04/04/2028', '2028-04-04', '4 Apr 2028');
});

test('a time is India’s unless it names its zone', () => {
  const instant = new Date('2027-01-07T09:00:00Z');
  reads(dateTime, instant, '07-01-2027 14:30:00', '7/1/2027 2:30 pm', '2027-01-07 14:30 IST');
  reads(
    dateTime,
    instant,
    '2027-01-07T09:00:00.000Z',
    '2027-01-07T14:30+05:30',
    '2027-01-07T04:00-0500'
  );
  refuses(dateTime, '2027-01-07 25:00', '14:30');
});

test('times of day are read on either clock, but not as a bare hour', () => {
  reads(timeOfDay, 540, '9 am', '9AM', '09:00', '9:00:00', '9.00 a.m.');
  reads(timeOfDay, 1050, '5:30 pm', '17:30', '17.30', '5:30:00 PM');
  reads(timeOfDay, 720, '12 pm', '12 noon');
  reads(closingTime, 1440, '12 am', '00:00', '24:00');
  refuses(timeOfDay, '5', '13 pm', '24:30', '9:75', '9.3', '0.25');
});

test('a session that could start at dawn or in the evening must say which', () => {
  refuses(openingTime, '5:30', '6.00', '1:00:00');
  reads(openingTime, 330, '05:30', '5:30 am');
  reads(openingTime, 420, '7:00');
});

test('days are read as ranges and lists', () => {
  reads(weekdays, [1, 2, 3], 'Mon-Wed', 'monday to WEDNESDAY', 'Mon – Wed', 'Mon, Tues & Wed');
  reads(weekdays, [6, 7, 1], 'Sat-Mon', 'Sat/Sun/Mon');
  refuses(weekdays, 'T', 'Mon-', 'Mon-Wed-Fri', 'except Sun');
});

test('prices and discounts are read as Indians write them', () => {
  reads(price, 10023450, '₹1,00,234.50', '100234.5', 'INR 100,234.50');
  reads(price, 6000, 'Rs. 60/-', '60.00');
  refuses(price, '0', '-5', '12,50', '1.234', '60 or 70', '10,00,001');
  reads(percent(50), 30, '30', '30%', '30.00 %');
  refuses(percent(50), '0.3', '51', '-1');
});

test('a partner’s phone may be a landline, with its STD code', () => {
  reads(anyPhone, '+918040001011', '080 4000 1011', '+91 80-4000-1011');
  reads(anyPhone, '+911123456789', '011-23456789');
  refuses(anyPhone, '23456789', '9000010001 / 9000010002');
});

test('rows and their line numbers are the same however the file arrives in pieces', () => {
  const start = '"Made-up" list\r\ncode,name\r\nM1,a\r\n';
  const rest = Buffer.from('\r\nM2,"दो\r\nपंक्ति"\r\n,\rM3,"₹ ""x"""\nM4,last');
  const cuts = fc.uniqueArray(fc.integer({ min: 1, max: rest.length - 1 }));

  const isReadAlike = async places => {
    const edges = [0, ...places.sort((a, b) => a - b)];
    const pieces = edges.map((edge, i) => rest.subarray(edge, edges[i + 1]));
    const rows = await Readable.from(
      readSheet([Buffer.from(start), ...pieces], line => line === 'code,name')
    ).toArray();
    assert.deepEqual(rows.slice(2), [
      { line: 5, cells: ['M2', 'दो\nपंक्ति'] },
      { line: 8, cells: ['M3', '₹ "x"'] },
      { line: 9, cells: ['M4', 'last'] },
    ]);
  };
  return fc.assert(fc.asyncProperty(cuts, isReadAlike), { seed: 7, numRuns: 60 });
});
