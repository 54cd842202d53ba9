import assert from 'node:assert/strict';
import { test } from 'node:test';

import { saleFor } from '../../../server/operations/catalogue/saleFor.js';
import { makePartner, makeStaff } from '../../support/make.js';
import { makeAddress, makeMedicine } from '../../support/makeCatalogue.js';
import { makeShop } from '../../support/makeOrders.js';
import { worldForFile } from '../../support/worldForFile.js';

const world = await worldForFile();
const { pharmacy, patient } = await makeShop(world);

const makeStocked = fields => makeMedicine(world, { stockedBy: [pharmacy], ...fields });
const quote = (items, partnerId = pharmacy.id) =>
  patient.post('/orders/quote', { partnerId, items });

test('a discount is taken on the whole line, and rounded down', async () => {
  const { id: medicineId } = await makeStocked({ mrpPaise: 1999 });
  const { subtotalPaise, discountPaise, deliveryPaise, totalPaise } = await quote([
    { medicineId, qty: 3 },
  ]);
  assert.deepEqual(
    [subtotalPaise, discountPaise, deliveryPaise, totalPaise],
    [5997, 1199, 0, 4798]
  );
});

test('a quantity is a whole number from 1 to 20, on 1 to 30 lines', async () => {
  const { id: medicineId } = await makeStocked();
  for (const qty of [0, -1, 1.5, 21, '2', true, null]) {
    await assert.rejects(quote([{ medicineId, qty }]), { status: 400, message: /qty/ });
  }
  for (const length of [0, 31]) {
    await assert.rejects(quote(Array(length).fill({ medicineId, qty: 1 })), { status: 400 });
  }
});

test('what cannot be delivered is refused, saying why', async () => {
  const lineOf = ({ id }) => [{ medicineId: id, qty: 1 }];
  await assert.rejects(quote(lineOf(await makeMedicine(world))), { code: 'out_of_stock' });
  await assert.rejects(quote(lineOf(await makeStocked({ sale: 'counter_only' }))), {
    code: 'counter_only',
  });

  const { cityId } = (await makeShop(world)).pharmacy;
  for (const fields of [
    { cityId },
    { active: false },
    { licenceExpiry: '2027-01-06' },
    { type: 'lab' },
  ]) {
    const other = await makePartner(world, {
      type: 'pharmacy',
      cityId: pharmacy.cityId,
      ...fields,
    });
    const medicine = await makeMedicine(world, { stockedBy: [other] });
    await assert.rejects(quote(lineOf(medicine), other.id), { code: 'pharmacy_unavailable' });
  }
});

test('a controlled substance in a name or a salt is counter-only, whatever its file says', () => {
  assert.equal(saleFor({ name: 'Paracetamol 325mg+TRAMADOL 37.5mg', sale: 'otc' }), 'counter_only');
  assert.equal(saleFor({ name: 'Alprivan', salt: 'Alprazolam' }), 'counter_only');
  assert.equal(saleFor({ name: 'Apomorphine' }), 'prescription');
  assert.equal(saleFor({ name: 'Calvera D3', sale: 'otc' }), 'otc');
});

test('the same salt at a lower price is compared by the unit, and only when all is known', async () => {
  const formula = { salt: 'Telmisartan', strength: '40 mg', form: 'tablet' };
  const { id } = await makeStocked({ ...formula, packSize: '10 tablets', mrpPaise: 10000 });
  await makeStocked({
    ...formula,
    name: 'Big pack',
    strength: '40MG',
    packSize: '3 x 10',
    mrpPaise: 15000,
  });
  await makeStocked({ ...formula, packSize: '5 tablets', mrpPaise: 6000 });
  await makeMedicine(world, { ...formula, mrpPaise: 100 });
  for (const fields of [
    { strength: '80 mg' },
    { form: null },
    { packSize: 'Box' },
    { packSize: '100 ml' },
  ]) {
    await makeStocked({ ...formula, mrpPaise: 100, ...fields });
  }

  const { alternatives } = await patient.get(`/medicines/${id}`);
  assert.deepEqual(
    alternatives.map(({ name, savingPct }) => [name, savingPct]),
    [['Big pack', 50]]
  );
});

test('a pharmacy lists, prices and withdraws its own stock, and no other’s', async () => {
  const { chemist } = await makeShop(world);
  const { id } = await makeStocked({ name: 'Sartiva 40' });
  const stock = async query =>
    (await chemist.get(`/stock?${query}`)).items.map(({ listed, available, mrpPaise }) => [
      listed,
      available,
      mrpPaise,
    ]);
  assert.deepEqual(await stock(''), []);
  assert.deepEqual(await stock('q=sartiva'), [[false, false, 10000]]);

  await chemist.patch(`/stock/${id}`, { available: true, mrpPaise: 9000 });
  await chemist.patch(`/stock/${id}`, { available: false });
  assert.deepEqual(await stock('available=true&q=sartiva'), []);
  assert.deepEqual(await stock('available=false'), [[true, false, 9000]]);
  assert.equal((await chemist.patch(`/stock/${id}`, { mrpPaise: null })).mrpPaise, 10000);
  assert.equal((await quote([{ medicineId: id, qty: 1 }])).totalPaise, 8000);

  const lab = await makePartner(world, { type: 'lab', cityId: pharmacy.cityId });
  await assert.rejects((await makeStaff(world, lab)).patch(`/stock/${id}`, { available: true }), {
    status: 403,
  });
});

test('an address keeps one line and a six-digit PIN code', async () => {
  const { id, line, pinCode } = await makeAddress(patient, {
    line: ' 14, 9th Cross,\nJayanagar\n',
    pinCode: '५६० ०११',
  });
  assert.deepEqual([line, pinCode], ['14, 9th Cross, Jayanagar', '560011']);
  await assert.rejects(patient.patch(`/addresses/${id}`, { pinCode: '056001' }), {
    code: 'bad_pin_code',
  });
  await assert.rejects(makeAddress(patient, { cityId: 'nowhere' }), { code: 'unknown_city' });
});
