import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addDays, DAY, indiaDate } from '../../../rules/time.js';
import { sql } from '../../../server/database/sql.js';
import { readRevisions } from '../../../server/queries/catalogues.js';
import { insertRow, makeCity, makePartner, makePatient, makeStaff } from '../../support/make.js';
import { makeLabTest, makeMedicine } from '../../support/makeCatalogue.js';
import { worldForFile } from '../../support/worldForFile.js';

const world = await worldForFile();
const { id: cityId } = await makeCity(world);
const makePharmacy = fields => makePartner(world, { type: 'pharmacy', cityId, ...fields });
const pharmacy = await makePharmacy();
const meera = await makePatient(world, { cityId });

const search = (q, more) => meera.get(`/medicines?${new URLSearchParams({ q, ...more })}`);
const names = async q => (await search(q)).items.map(({ name }) => name);

for (const [name, salt, strength] of [
  ['Telmora 40', 'Telmisartan', '40 mg'],
  ['Telmora 400', 'Telmisartan', '400mg'],
  ['Telmora 40 Plus', 'Telmisartan + Amlodipine', '40 mg/5 mg'],
  ['Telmira', 'Mirabegron', '25 mg'],
  ['Co-trimoxazole Tablets I.P.'],
  ['Cotrimoxazole Syrup'],
  ["Nani's Gripe Water"],
  ['Calvera D3', 'Cholecalciferol', '60,000 IU'],
  ['Crème Lumé 0.5%'],
  ['Fevrin 650'],
  ['अश्वगंधा चूर्ण'],
  ['ज़ुकाम राहत'],
]) {
  await makeMedicine(world, { name, salt, strength, stockedBy: [pharmacy] });
}

test('finds a medicine however it is written', async () => {
  const spellings = {
    'Telmora 40': [
      'telmo',
      'TELMORA-40',
      '40 telmora',
      'telmisartan 40mg',
      '40 MG telmi',
      'telmora४०',
      'telm ora',
    ],
    'Telmora 400': ['telmora 400 mg'],
    'Telmora 40 Plus': ['amlodipine+telmisartan', 'telmoraplus'],
    'Co-trimoxazole Tablets I.P.': ['cotrimoxazole ip', 'trimox', 'co–trimoxazole (tablets)'],
    "Nani's Gripe Water": ['nani’s', 'nanis', "NANI'S water", 'nani´s'],
    'Calvera D3': ['d3', 'd-3', '60000 iu', '60,000iu'],
    'Crème Lumé 0.5%': ['creme lume', '0.5 %'],
    'Fevrin 650': ['fevrin 650 mg', '65 fev'],
    'अश्वगंधा चूर्ण': ['चूर्ण अश्व', 'अश्वगँधा', 'अस्वगंधा'],
    'ज़ुकाम राहत': ['जुकाम'],
  };
  for (const [name, queries] of Object.entries(spellings)) {
    for (const q of queries) assert.equal((await names(q))[0], name, q);
  }
  assert.equal((await names('co-trimoxazole')).length, 2);
});

test('punctuation is never a wildcard', async () => {
  for (const q of ['%', '_', '.*', '\\', "'", 't%a40z', ':* & !'])
    assert.deepEqual(await names(q), [], q);
});

test('forgives every one-letter typo, in either word', async () => {
  const typosOf = word =>
    [...word].flatMap((letter, at) => {
      const [head, tail] = [word.slice(0, at), word.slice(at + 1)];
      return [
        head + tail,
        `${head}x${tail}`,
        `${head}x${letter}${tail}`,
        head + tail.slice(0, 1) + letter + tail.slice(1),
      ];
    });
  const queries = [
    ...typosOf('gripe').map(typo => `${typo} water`),
    ...typosOf('water').map(typo => `grpie ${typo}`),
  ];
  for (const q of queries) assert.deepEqual(await names(q), ["Nani's Gripe Water"], q);
  assert.deepEqual(await names('cholekal'), ['Calvera D3']);
  assert.deepEqual(await names('telmira plus'), ['Telmora 40 Plus']);
});

test('keeps look-alikes and other strengths out, and says when it has guessed', async () => {
  assert.deepEqual(await names('telmira'), ['Telmira']);
  assert.deepEqual(await names('telmora 40 mg'), ['Telmora 40', 'Telmora 40 Plus']);
  assert.deepEqual(await names('telmora 80'), []);
  assert.equal((await search('telmora 4')).items[0].isApproximate, false);
  assert.equal((await search('telmoar')).items[0].isApproximate, true);
});

test('a misspelling in the catalogue does not hide the right spelling', async () => {
  await makeMedicine(world, { name: 'Cetrizine Tablets' });
  await makeMedicine(world, { name: 'Cetirizine Syrup' });
  const { items } = await search('cetrizine');
  assert.deepEqual(
    items.map(({ name, isApproximate }) => `${name} ${isApproximate}`),
    ['Cetrizine Tablets false', 'Cetirizine Syrup true']
  );
});

test('a line copied from a prescription finds that medicine, not a look-alike strength', async () => {
  const lines = {
    'Metformin Tablets 500 mg': ['Tab. Metformin 500mg 1-0-1 x 5 days', 'metformin 500 BD'],
    'Metformin Sustained Release 1000 mg': ['metformin SR', 'metformin 1g'],
    'Metformin 500 mg, Glimepiride 1 mg Tablets': ['metformin with glimepiride'],
    'Ibuprofen Suspension': ['Syp ibuprofen', 'ibuprofen syrup', 'ibuprofen capsule'],
    'Repaglinide 0.5 mg': ['repaglinide .5', 'repaglinide 0.50'],
    'Repaglinide 5 mg': ['repaglinide 5.0'],
  };
  for (const name of Object.keys(lines)) await makeMedicine(world, { name });
  for (const [name, queries] of Object.entries(lines)) {
    for (const q of queries) assert.equal((await names(q))[0], name, q);
  }
  assert.deepEqual(await names('d3 60k'), ['Calvera D3']);
});

test('a name spelt by ear, in English or in Hindi, is found as a guess', async () => {
  await makeMedicine(world, { name: 'Azithromycin 250' });
  for (const q of ['azitromysin', 'ajithromaisin 250', 'एज़िथ्रोमाइसिन की गोली']) {
    const found = (await search(q)).items.map(({ name, isApproximate }) => [name, isApproximate]);
    assert.deepEqual(found, [['Azithromycin 250', true]], q);
  }
  assert.deepEqual(await names('azitromysin 500'), []);
});

test('among thousands, stocked ones come first and paging reaches each once', async () => {
  await world.database.run(sql`
    insert into medicines (code, name, salt, pack_size, mrp_paise)
    select 'bulk' || n, 'Brand ' || n, 'Paracetamol', '10', 1000 from generate_series(1, 3000) n`);
  await makeMedicine(world, { name: 'Zyvex Forte', salt: 'Paracetamol', stockedBy: [pharmacy] });
  for (const q of ['paracetamol', 'para', 'paracetmol'])
    assert.equal((await names(q))[0], 'Zyvex Forte');
  assert.deepEqual(await names('paracetamol brand 2999'), ['Brand 2999']);

  const ids = [];
  for (let after = ''; after !== null;) {
    const page = await search('paracetamol', { after, limit: 200 });
    if (!after) await makeMedicine(world, { name: 'Aarambh' });
    ids.push(...page.items.map(({ id }) => id));
    after = page.next;
  }
  assert.deepEqual([ids.length, new Set(ids).size], [3001, 3001]);
  const after = Buffer.from('[1,{}]').toString('base64url');
  await assert.rejects(search('para', { after }), { status: 400 });
});

test('offers come from the active, licensed pharmacies of the city, cheapest first', async () => {
  const today = indiaDate(world.clock.now());
  const lapsing = await makePharmacy({ offer: false, licenceExpiry: today });
  const hidden = [
    await makePharmacy({ active: false }),
    await makePharmacy({ licenceExpiry: addDays(today, -1) }),
    await makePharmacy({ cityId: (await makeCity(world)).id }),
  ];
  await makeMedicine(world, { name: 'Ovanta', stockedBy: [lapsing, pharmacy, ...hidden] });
  const offerOf = ({ id, name }, discountPct, pricePaise) => ({
    partnerId: id,
    partnerName: name,
    mrpPaise: 10000,
    discountPct,
    pricePaise,
  });
  const offers = async () => (await search('ovanta')).items[0].offers;

  assert.deepEqual(await offers(), [offerOf(pharmacy, 20, 8000), offerOf(lapsing, 0, 10000)]);
  world.clock.advance(DAY);
  assert.deepEqual(await offers(), [offerOf(pharmacy, 20, 8000)]);
});

test('a change of name, stock, price or partner shows on the next request', async () => {
  const shop = await makePharmacy();
  const clerk = await makeStaff(world, shop);
  await makeMedicine(world, { name: 'Quilora A' });
  const { id } = await makeMedicine(world, { name: 'Wrong name' });
  assert.deepEqual(await names('quilora'), ['Quilora A']);

  await world.database.run(sql`update medicines set name = 'Quilora B' where id = ${id}`);
  assert.deepEqual(await names('quilora'), ['Quilora A', 'Quilora B']);
  await clerk.patch(`/stock/${id}`, { available: true, mrpPaise: 5000 });
  assert.equal((await search('quilora')).items[0].offers[0].pricePaise, 4000);
  await world.database.run(sql`update partners set active = false where id = ${shop.id}`);
  assert.deepEqual(await names('quilora'), ['Quilora A', 'Quilora B']);
});

test('a new catalogue price shows at once, and only a change of words is indexed again', async () => {
  const { id } = await makeMedicine(world, { name: 'Pravena', stockedBy: [pharmacy] });
  const before = await readRevisions(world.database);
  await world.database.run(sql`update medicines set name = name, mrp_paise = 500 where id = ${id}`);
  assert.equal((await search('pravena')).items[0].offers[0].pricePaise, 400);
  assert.deepEqual(await readRevisions(world.database), before);

  await world.database.run(sql`update medicines set salt = 'Pravastatin' where id = ${id}`);
  assert.deepEqual(await names('pravastatin'), ['Pravena']);
});

test('a clerk does not wait for an import, and the import shows when it commits', async () => {
  const clerk = await makeStaff(world, pharmacy);
  const [, second, third] = await Promise.all(
    ['A', 'B', 'C'].map(letter => makeMedicine(world, { name: `Rumeta ${letter}` }))
  );
  await world.database.transaction(async tx => {
    await insertRow({ database: tx }, 'stock', { medicineId: second.id, partnerId: pharmacy.id });
    await clerk.patch(`/stock/${third.id}`, { available: true });
    assert.deepEqual(await names('rumeta'), ['Rumeta C', 'Rumeta A', 'Rumeta B']);
  });
  assert.deepEqual(await names('rumeta'), ['Rumeta B', 'Rumeta C', 'Rumeta A']);
});

test('a caller with no city finds medicines, with no offers', async () => {
  const { items, partnerCount } = await (await makePatient(world)).get('/medicines?q=fevrin');
  assert.deepEqual([items[0].offers, partnerCount], [[], 0]);
});

test('lab tests are searched the same way, with those of the city first', async () => {
  const lab = await makePartner(world, { type: 'lab', cityId });
  await makeLabTest(world, { name: 'X-ray, chest', kind: 'scan' });
  const knee = await makeLabTest(world, { name: 'X-ray, knee', kind: 'scan' });
  await insertRow(world, 'lab_prices', {
    testId: knee.id,
    partnerId: lab.id,
    mrpPaise: 100000,
    discountPct: 34,
  });

  for (const q of ['xray', 'x ray', 'xrey', 'scan', '']) {
    const { items } = await meera.get(`/lab-tests?q=${q}`);
    const found = items.map(({ name, offers }) => `${name} ${offers[0]?.pricePaise}`);
    assert.deepEqual(found, ['X-ray, knee 66000', 'X-ray, chest undefined'], q);
  }
});
