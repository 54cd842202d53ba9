import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { identifier, sql } from '../../../server/database/sql.js';
import {
  admin,
  importSampleCity,
  importText,
  SAMPLE_KINDS,
  sheetPath,
  signedInAs,
} from '../../support/admin.js';
import { makePatient } from '../../support/make.js';
import { worldForFile } from '../../support/worldForFile.js';

const world = await worldForFile();
const { database } = world;
await importSampleCity(world);
const patient = await makePatient(world, { cityId: 'blr' });

const PARTNER_HEADINGS = 'code,type,name,city,licence no,address,phone,lat,lon';
const HOURS_HEADINGS = 'owner,days,from,to,minutes,mode';

const stored = (table, code) =>
  database.one(sql`select * from ${identifier(table)} where code = ${code}`);
const load = (kind, ...lines) => importText(world, kind, lines.join('\n'));

/** Each row is `[text, cause?]`, and is refused for that cause or else loaded. */
const assertRefusals = async (kind, headings, ...rows) => {
  const { refused, loaded } = await load(kind, headings, ...rows.map(([text]) => text));
  rows.forEach(([text, cause = /^loaded$/], i) =>
    assert.match(refused.find(({ line }) => line === i + 2)?.cause ?? 'loaded', cause, text)
  );
  assert.equal(loaded, rows.length - refused.length);
};

test('imports show in the server’s next answer, slots included', async () => {
  const [medicine] = (await patient.get('/medicines?q=telmisartan')).items;
  assert.deepEqual([medicine.sale, medicine.offers[0].pricePaise], ['prescription', 4800]);

  const [doctor] = (await patient.get('/doctors?cityId=blr&mode=in_person')).items;
  const { items } = await patient.get(
    `/slots?ownerType=doctor&ownerId=${doctor.id}&date=2027-01-08`
  );
  assert.deepEqual(
    items.map(({ start }) => start.slice(11, 16)),
    ['03:30', '04:30', '05:30']
  );

  const { id: testId } = await stored('labTests', 'T1');
  assert.equal((await patient.get(`/lab-tests/${testId}/prices`)).items[0].pricePaise, 70000);
});

test('a controlled substance is counter-only whatever its row says', async () =>
  assert.equal((await stored('medicines', 'M3')).sale, 'counter_only'));

test('a second run changes nothing', async () => {
  const tables = [
    'cities',
    'partners',
    'users',
    'doctors',
    'slots',
    'medicines',
    'stock',
    'labTests',
    'labPrices',
  ];
  const everything = () =>
    Promise.all(
      tables.map(table => database.all(sql`select * from ${identifier(table)} order by 1, 2`))
    );

  const before = await everything();
  await importSampleCity(world);
  assert.deepEqual(await everything(), before);
});

test('a file as people save it gives the same result as the clean one', async () => {
  const rows = [
    [' Pack  Size', 'MRP (₹)', 'Remarks', 'NAME', 'Code'],
    ['15 tablets ', 'Rs. 60/-', 'fast moving', 'Telmora\u00a040', 'm1'],
    ['', '', '', '', ''],
    ['30 tablets', '"₹1,00,234.50"', '', '\u200bआंवला C', 'M2'],
  ];
  for (const [separator, lineEnd] of [
    [',', '\n'],
    [';', '\r\n'],
    ['\t', '\r'],
  ]) {
    const lines = ['\ufeffPrice list for January', '', ...rows.map(row => row.join(separator))];
    const outcome = await importText(world, 'medicines', lines.join(lineEnd));
    assert.deepEqual(outcome, {
      loaded: 2,
      added: 0,
      changed: 0,
      passedOver: 0,
      refused: [],
      unread: ['Remarks'],
    });
  }
});

test('a title hides the separator neither of two columns nor of cells full of commas', async () => {
  const narrow = await load('stock', 'Shelf list', 'partner;medicine', 'PH1;M1');
  const rows = ['T5', 'T6', 'T7'].map(code => `${code}\tT3, T4, TSH\ttest\t\t`);
  const wordy = await load('tests', 'Our tests', 'code\tname\tkind\tpreparation\toffer', ...rows);
  assert.deepEqual([narrow.loaded, wordy.loaded], [1, 3]);
});

test('what an export puts around a value or after a row is not read as part of it', async () => {
  await load('tests', 'code,name,kind', '007,Urea,test', '008,Iron,test', 'NA,Sodium,test');
  const rows = ['="007",Urea,test,', `'008,Iron,test,,`, 'NA, "Sodium", test'];
  const { loaded, added, changed } = await load('tests', 'code,name,kind', ...rows);
  assert.deepEqual([loaded, added, changed], [3, 0, 0]);
});

test('a blank cell or an absent column keeps what is stored, and defaults are for new rows', async () => {
  await load('tests', 'code,name,kind,preparation,offer', 'T8,HbA1c,test,None needed,N');
  await load('tests', 'code,name,kind,offer', 'T8,Glycated haemoglobin,Test,', 'T9,ESR,TEST,');

  const [kept, added] = [await stored('labTests', 'T8'), await stored('labTests', 'T9')];
  assert.deepEqual(
    [kept.name, kept.preparation, kept.offer],
    ['Glycated haemoglobin', 'None needed', false]
  );
  assert.deepEqual([added.preparation, added.offer], [null, true]);
});

test('the Jan Aushadhi headings are read as they are, and others through a map', async () => {
  await load(
    'medicines',
    '"Sr No","Drug Code","Generic Name","Unit Size","MRP"',
    `"1","768","Made-up Tablets IP 250mg","10's","18"`
  );
  const renamings = [
    ['Item', 'name'],
    ['Our Rate', 'MRP'],
  ];
  await importText(world, 'medicines', 'code,item,pack size,mrp,our rate\n769,Other,10,99,20', {
    renamings,
  });

  const { name, packSize, mrpPaise } = await stored('medicines', '768');
  assert.deepEqual([name, packSize, mrpPaise], ['Made-up Tablets IP 250mg', "10's", 1800]);
  assert.equal((await stored('medicines', '769')).mrpPaise, 2000);
});

test('a file that cannot be trusted loads nothing, and names the line and the cause', async () => {
  const good = `code,name,kind\n${Array.from({ length: 5000 }, (_, i) => `X${i},Made-up test,test\n`).join('')}`;
  const files = [
    [Buffer.from(`${good}Y,Café,test`, 'latin1'), /^Line 5002 is not UTF-8/],
    [Buffer.from('\ufeffcode,name,kind', 'utf16le'), /^Line 1 .* another encoding/],
    ['PK\x03\x04\x14\0', /^Line 1 .* workbook/],
    ['code,name,kind\nX1,a,test\nX2,"b,test\nX3,c,test\n', /^Line 3 has a quotation mark/],
    ['Tests\ncode,title,kind\nX1,a,test', /^Line 2 has no column for: name/],
    ['code,name,Name,kind\nX1,a,b,test', /more than one column for: name/],
    ['X1,a,test', /^No line has the headings code, name, kind/],
    ['code,name,kind\n', /no rows/],
    ['\n', /empty/],
  ];
  for (const [bytes, message] of files)
    await assert.rejects(importText(world, 'tests', bytes), { message });
  assert.equal(await stored('labTests', 'X1'), undefined);
});

test('bad catalogue rows are refused by line, and the rest load', async () => {
  await assertRefusals(
    'medicines',
    'code,name,pack size,mrp,strength',
    ['N1,Good,10 tablets,25,'],
    ['n1,Twin,10 tablets,30,', /repeats the code of line 2/],
    ['N2,Unquoted,10 tablets,1,200,', /6 cells under 5 headings/],
    ['N3,,10 tablets,0,', /name is missing; mrp "0" is not a price/],
    ['8.9E+12,Barcode,10 tablets,25,', /rounded by a spreadsheet/],
    ['N5,?????,10 tablets,25,', /lost its letters/],
    ['N4,#REF!,10 tablets,25,', /spreadsheet’s error/]
  );
  await assertRefusals(
    'stock',
    'partner,medicine,available',
    ['ph1,n1,TRUE'],
    ['LA1,N1,Y', /is a lab, not a pharmacy/],
    ['PH1,N9,Y', /not the code of any medicine/],
    ['PH1,M1,NA', /neither yes nor no/]
  );
  await assertRefusals(
    'lab-prices',
    'partner,test,mrp,discount',
    ['PH1,T1,500,10', /is a pharmacy, not a lab/],
    ['LA1,T1,500,60%', /not from 0 to 50/]
  );
  await assertRefusals(
    'partners',
    PARTNER_HEADINGS,
    ['PH1,lab,A,blr,L1,Street,9000010001,12.9,77.5', /type cannot change/],
    ['P2,lab,A,Mysuru,L1,Street,9000010001,12.9,77.5', /not a city/],
    ['P3,lab,A,blr,L1,Street,9000010001,77.5,12.9', /wrong way round/],
    ['P4,lab,A,blr,N/A,Street,9000010001,12.9,77.5', /licence no is missing/],
    ['P5,pharmacy,A,blr,Nil,Street,9000010001,12.9,77.5', /licence no is missing/],
    ['P6,pharmacy,A,blr,Applied for,Street,9000010001,12.9,77.5', /licence no is missing/]
  );
});

test('nobody’s role is changed by an import', async () => {
  await assertRefusals(
    'staff',
    'phone,name,role,partner,city',
    [`${patient.phone},A,partner,PH1,`, /already has the role patient/],
    ['9000020001,A,concierge,,blr', /already has the role partner/],
    ['9.19E+11,A,partner,PH1,', /rounded by a spreadsheet/],
    ['9000020008,A,partner,,', /partner is missing/],
    ['9000020009,A,concierge,,', /city is missing/]
  );
  await assertRefusals(
    'doctors',
    'phone,name,specialty,registration no,partner,tele fee',
    ['+91 90000 30005,Dr New,cardiology,R5,HO1,'],
    ['9000040001,Dr A,ENT,R1,HO1,', /already has the role concierge/],
    ['9000030006,Dr A,ENT,R1,PH1,', /is a pharmacy, not a hospital or clinic/],
    ['9000030007,Dr A,ENT,R1,,0.50', /under ₹1/]
  );
  assert.equal((await patient.get('/me')).role, 'patient');
  assert.equal(
    await database.value(sql`select specialty from doctors where name = 'Dr New'`),
    'Cardiology'
  );
});

test('an owner’s hours load whole or not at all, and never strand a booking', async () => {
  const slotId = await database.value(
    sql`select id from slots where start = '2027-01-09T09:00+05:30'`
  );
  await patient.post('/appointments', { slotId, memberId: patient.memberId });
  const hours = () =>
    database.all(sql`select * from weekly_hours where owner_type = 'doctor' order by id`);
  const before = await hours();

  await assertRefusals(
    'hours',
    HOURS_HEADINGS,
    ['9000030001,Mon-Fri,9 am,12 pm,60,In person', /strand a booking/],
    ['9000030002,Mon,9 am,10 am,30,video', /line 4 was refused/],
    ['9000030002,Tue,9,10 am,30,video', /from "9" is not a time/],
    ['HO1,Mon,9 am,10 am,30,lab', /is a hospital, not a lab/],
    ['la1,Daily,6 am,7 am,60,lab']
  );
  assert.deepEqual(await hours(), before);
  assert.equal(await database.value(sql`select count(*) from slots where mode = 'lab'`), 30);
});

test('a concierge who is made inactive is signed out, and their tasks return to the queue', async () => {
  const agent = await signedInAs(world, '+919000040001');
  const tasks = () =>
    database.value(sql`select count(*) from concierge_tasks where agent_id = ${agent.id}`);
  assert.equal(await tasks(), 3);

  for (const active of ['no', 'yes']) {
    await load('staff', 'phone,name,role,active', `9000040001,Joseph Tharavil,concierge,${active}`);
    await assert.rejects(agent.get('/me'), { status: 401 });
  }
  assert.equal(await tasks(), 0);
});

test('a dry run saves nothing, and exits as the real run would', async () => {
  const dryRun = (kind, ...options) =>
    admin(world, 'import', kind, sheetPath(kind), '--dry-run', ...options);
  const all = await dryRun('medicines', '--map', 'salt=name');
  const some = await dryRun('tests', '--map', 'preparation=name');
  const none = await dryRun('stock', '--map', 'available=medicine');

  assert.deepEqual([all.exitCode, some.exitCode, none.exitCode], [0, 2, 1]);
  assert.match(
    some.printed,
    /^Line 3: preparation is missing\n[^]*\n1 loaded \(0 new, 1 changed\), 1 refused\.$/
  );
  assert.equal((await stored('medicines', 'M1')).name, 'Telmora 40');
});

test('the manual’s example of each kind loads whole', async () => {
  const manual = readFileSync(new URL('../../../docs/imports.md', import.meta.url), 'utf8');
  for (const kind of SAMPLE_KINDS) {
    const [, example] = manual.match(new RegExp(`### ${kind}\n[^]*?\`\`\`csv\n([^\`]+)`));
    assert.deepEqual((await importText(world, kind, example)).refused, [], kind);
  }
});
