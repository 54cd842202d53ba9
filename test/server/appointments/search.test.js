import assert from 'node:assert/strict';
import { test } from 'node:test';

import { after, MINUTE } from '../../../rules/time.js';
import { makeDoctor, makePartner, makePatient, makeSlot } from '../../support/make.js';
import { makeHospital, makeLabPrice } from '../../support/makeAppointments.js';
import { makeLabTest } from '../../support/makeCatalogue.js';
import { worldForFile } from '../../support/worldForFile.js';

const world = await worldForFile();
const { cityId, hospital, doctor: anjali, patient } = await makeHospital(world);
const place = fields => makePartner(world, { type: 'clinic', cityId, ...fields });

const central = await place({ lat: 12.97, lon: 77.59, offer: false });
const closed = await place({ active: false });
await makeDoctor(world, { name: 'Dr Farhan', specialty: 'Paediatrics', partnerId: central.id });
await makeDoctor(world, { name: 'Dr Retired', partnerId: hospital.id, active: false });
await makeDoctor(world, { name: 'Dr Shut', partnerId: closed.id });
await makeHospital(world, { name: 'Dr Faraway', teleFeePaise: 40000 });
const availableUntil = after(world.clock.now(), 10 * MINUTE);
await makeDoctor(world, { name: 'Dr Online', teleFeePaise: 30000, availableUntil });

await makeSlot(world, anjali, { start: '2027-01-07T08:00+05:30' });
await makeSlot(world, anjali, { start: '2027-01-08T09:00+05:30', booked: true });
await makeSlot(world, anjali, { start: '2027-01-08T09:15+05:30', blocked: true });
await makeSlot(world, anjali, { start: '2027-01-08T09:30+05:30', mode: 'video' });
const free = await makeSlot(world, anjali, { start: '2027-01-09T00:30+05:30' });

const names = async query => (await patient.get(`/doctors?${query}`)).items.map(({ name }) => name);

test('visits are searched in one city, nearest first, with cash back and the next free slot', async () => {
  const { items, distanceFrom } = await patient.get('/doctors?mode=in_person');
  assert.equal(distanceFrom, 'city_centre');
  assert.deepEqual(
    items.map(each => [
      each.name,
      each.cashbackPaise,
      each.distanceKm.toFixed(1),
      each.nextSlot?.id,
    ]),
    [
      ['Dr Farhan', 0, '0.0', undefined],
      [anjali.name, 20000, '4.6', free.id],
    ]
  );
  assert.deepEqual(await names('mode=in_person&lat=12.92&lon=77.58'), [anjali.name, 'Dr Farhan']);
});

test('teleconsults cover every city, and can be narrowed to whoever is available now', async () => {
  assert.deepEqual(await names(`mode=tele&cityId=${cityId}`), ['Dr Faraway', 'Dr Online']);
  assert.deepEqual(await names('mode=tele&availableNow=true'), ['Dr Online']);
});

test('a date keeps the doctors with a free slot of that mode on that day in India', async () => {
  assert.deepEqual(await names('mode=in_person&date=2027-01-09'), [anjali.name]);
  assert.deepEqual(await names('mode=in_person&date=2027-01-08'), []);
});

test('a doctor is found by name, specialty or hospital, as people type them', async () => {
  for (const query of [
    'q=dr. DEVRUKH anj',
    'q=cardiologists',
    'q=champavan',
    'specialty=cardiology',
    'q=heart specialist',
    'q=दिल का डॉक्टर',
  ]) {
    assert.deepEqual(await names(`mode=in_person&${query}`), [anjali.name], query);
  }
  for (const q of ['paediatrician', 'Pediatricians', 'child doctor', 'far ped']) {
    assert.deepEqual(await names(`q=${q}`), ['Dr Farhan'], q);
  }
  assert.deepEqual(await names('q=han'), []);
});

test('pages of doctors hold each one once', async () => {
  const onePerPage = async (mode, cursor = '') => {
    const { items, next } = await patient.get(`/doctors?mode=${mode}&limit=1&after=${cursor}`);
    return [items[0].name, ...(next ? await onePerPage(mode, next) : [])];
  };
  assert.deepEqual(await onePerPage('in_person'), ['Dr Farhan', anjali.name]);
  assert.deepEqual(await onePerPage(''), [anjali.name, 'Dr Faraway', 'Dr Farhan', 'Dr Online']);
});

test('compare lists open, accredited labs by price and then distance', async () => {
  const labTest = await makeLabTest(world);
  const list = async (name, lab, price) =>
    makeLabPrice(world, await place({ type: 'lab', name, ...lab }), labTest, price);
  await list('Far', { lat: 13.2 });
  await list('Near');
  await list('Lab’s offer off', { offer: false, lat: 12.97 });
  await list('Price’s offer off', {}, { offer: false });
  await list('Cheapest', { lat: 13.3 }, { discountPct: 50 });
  await list('Closed', { active: false });
  await list('Unaccredited', { accredited: false });
  await list('Out of kits', {}, { available: false });

  const url = `/lab-tests/${labTest.id}/prices`;
  assert.deepEqual(
    (await patient.get(url)).items.map(each => [
      each.partnerName,
      each.pricePaise,
      each.discountPct,
    ]),
    [
      ['Cheapest', 50000, 50],
      ['Near', 70000, 30],
      ['Far', 70000, 30],
      ['Lab’s offer off', 100000, 0],
      ['Price’s offer off', 100000, 0],
    ]
  );
  const newcomer = await makePatient(world);
  assert.deepEqual((await newcomer.get(url)).items, []);
});
