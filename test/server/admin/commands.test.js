import assert from 'node:assert/strict';
import { test } from 'node:test';

import Papa from 'papaparse';

import { HOUR, MINUTE } from '../../../rules/time.js';
import { sql } from '../../../server/database/sql.js';
import { admin, importSampleCity, importText, signedInAs } from '../../support/admin.js';
import { makePatient } from '../../support/make.js';
import { makeRecord } from '../../support/makeRecords.js';
import { pay } from '../../support/pay.js';
import { worldForFile } from '../../support/worldForFile.js';

const world = await worldForFile();
const { database, clock, processor } = world;
await importSampleCity(world);

const patient = await makePatient(world, { cityId: 'blr' });
const { memberId } = patient;
const [pharmacist, desk, labDesk] = await Promise.all(
  [1, 2, 3].map(n => signedInAs(world, `+91900002000${n}`))
);
const { id: prescriptionRecordId } = await makeRecord(world, patient);

const load = (kind, ...lines) => importText(world, kind, lines.join('\n'));
const slotAt = start => database.value(sql`select id from slots where start = ${`${start}+05:30`}`);

/** ₹600 of medicine, for ₹480. */
const checkOut = async useWallet => {
  const [{ id: medicineId }] = (await patient.get('/medicines?q=telmora')).items;
  const cart = {
    partnerId: pharmacist.partnerId,
    items: [{ medicineId, qty: 10, monthly: false }],
  };
  return patient.post('/orders', {
    ...cart,
    memberId,
    prescriptionRecordId,
    useWallet,
    address: 'Jayanagar',
    totalPaise: 48000,
  });
};

const attend = async (staff, start, labTestId) => {
  const { id } = await patient.post('/appointments', {
    slotId: await slotAt(start),
    memberId,
    labTestId,
  });
  for (const status of ['confirmed', 'completed'])
    await staff.post(`/appointments/${id}/status`, { status });
  return id;
};

/** The statement's figures that are not zero, by partner. */
const statement = async (from, to) => {
  const { data } = Papa.parse((await admin(world, 'statement', from, to)).printed, {
    header: true,
  });
  const figures = row =>
    Object.entries(row)
      .filter(([, cell]) => cell > 0)
      .map(pair => pair.join(' '));
  return Object.fromEntries(data.map(row => [row.partner, figures(row).join(', ')]));
};

test('check lists all that a new city lacks', async () => {
  await load(
    'partners',
    'code,type,name,city,licence no,address,phone,lat,lon,licence expiry',
    'DP,pharmacy,Semal,del,L1,Street,9000010005,28.5,77.2,31/01/2027',
    'DL,lab,Hoopoe,del,L2,Street,9000010006,0,0,06/01/2027'
  );
  const { exitCode, printed } = await admin(world, 'check', 'दिल्ली');

  assert.equal(exitCode, 2);
  for (const gap of [
    /Semal \(DP\) has no stock/,
    /DP.* lapses after 2027-01-31/,
    /DL.* lapsed after 2027-01-06/,
    /DL.* no free slots/,
    /DL.* not accredited/,
    /DL.* far outside the city/,
    /DP.* import staff/,
    /no doctors/,
    /no concierge/,
    /no weather/,
  ]) {
    assert.match(printed, gap);
  }
});

test('check passes a city that has everything, until its weather is stale', async () => {
  await load('weather', 'city,time,aqi', 'blr,2027-01-06 09:30,84');
  assert.deepEqual(await admin(world, 'check', 'Bengaluru'), {
    exitCode: 0,
    printed: 'Bengaluru is ready.',
  });

  clock.advance(HOUR);
  assert.match((await admin(world, 'check', 'blr')).printed, /^There is no weather reading.*$/);
});

test('a failed refund is listed by check, and retry-refund sends it again once', async () => {
  const order = await checkOut();
  await pay(world, order.payUrl);
  processor.newRefundStatus = 'failed';
  await pharmacist.post(`/orders/${order.id}/status`, { status: 'rejected' });
  await world.runJobs();
  assert.match(
    (await statement('2027-01-07', '2027-01-07'))['Neelkurinji Pharmacy'],
    /refunds owed 480.00/
  );

  const [, id] = (await admin(world, 'check', 'blr')).printed.match(
    /₹480.00 .* retry-refund (\S+)/
  );
  processor.newRefundStatus = 'processed';
  await admin(world, 'retry-refund', id);
  await world.runJobs();

  assert.equal((await patient.get(`/orders/${order.id}`)).refunds[0].status, 'processed');
  await assert.rejects(admin(world, 'retry-refund', id), { code: 'refund_not_failed' });
});

test('cash back is found by phone, and reversed once', async () => {
  const id = await attend(desk, '2027-01-08T10:00');
  assert.equal(
    (await admin(world, 'cashback', patient.phone)).printed,
    `${id}  2027-01-08  ₹200.00  Champavan Hospital`
  );

  assert.match((await admin(world, 'reverse-cashback', id)).printed, /₹200.00 has been taken back/);
  assert.match((await admin(world, 'reverse-cashback', id)).printed, /already/);
  assert.equal((await patient.get('/wallet')).balancePaise, 0);
});

test('the statement gives each partner’s money by India’s days, late money included', async () => {
  await attend(desk, '2027-01-07T11:00');
  clock.set('2027-01-08T00:05+05:30');
  await pay(world, (await checkOut(true)).payUrl);
  await attend(labDesk, '2027-01-08T07:00', (await patient.get('/lab-tests?q=lipid')).items[0].id);
  const hold = await patient.post('/holds', {
    slotId: await slotAt('2027-01-09T22:00'),
    memberId,
    consent: true,
  });
  await pay(world, hold.payUrl);

  const late = await checkOut();
  clock.advance(21 * MINUTE);
  await world.runJobs();
  await pay(world, late.payUrl);

  assert.deepEqual(await statement('1/1/2027', '7/1/2027'), {
    'Champavan Hospital': 'visits 2, listed 2400.00, cash back 400.00, cash back reversed 200.00',
    'Neelkurinji Pharmacy':
      'orders 1, listed 600.00, discounts 120.00, collected 480.00, refunded 480.00',
  });
  assert.deepEqual(await statement('2027-01-08', '2027-01-31'), {
    'Blue Myna Labs': 'visits 1, listed 1000.00, discounts 300.00',
    'Neelkurinji Pharmacy':
      'orders 1, listed 600.00, discounts 120.00, collected 760.00, refunds owed 480.00, paid from wallets 200.00',
    'Doctors with no partner': 'teleconsults 1, listed 900.00, collected 900.00',
  });
});

test('a name in the statement cannot run as a formula', async () => {
  await database.run(sql`update partners set name = '=1+1' where code = 'LA1'`);
  assert.ok("'=1+1" in (await statement('2027-01-08', '2027-01-08')));
});

test('check names a doctor who was made inactive with bookings ahead', async () => {
  await patient.post('/appointments', { slotId: await slotAt('2027-01-12T09:00'), memberId });
  await load(
    'doctors',
    'phone,name,specialty,registration no,active',
    '9000030001,Dr Anjali Devrukh,Cardiology,R1,no'
  );
  assert.match((await admin(world, 'check', 'blr')).printed, /Dr Anjali Devrukh .* still has 1/);
});

test('a mistyped command is answered with what was wrong', async () => {
  const mistakes = [
    [['launch'], /check CITY[^]*statement FROM TO/],
    [['check'], /^Usage: npm run admin -- check CITY$/],
    [['check', 'Mysuru'], /"Mysuru" is not a city/],
    [['statement', '2027-02-30', '2027-03-01'], /"2027-02-30" is not a date/],
    [['statement', '2027-03-02', '2027-03-01'], /is after TO/],
    [['retry-refund', 'K-1001'], /not the id of a refund/],
    [['reverse-cashback', patient.id], /not the id of a visit/],
    [['import', 'drugs', import.meta.filename], /not a kind of import/],
    [['import', 'stock', 'a.csv', '--dry'], /Unknown option '--dry'/],
  ];
  for (const [args, message] of mistakes) await assert.rejects(admin(world, ...args), { message });
});
