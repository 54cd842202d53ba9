import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sheetPath } from '../../support/admin.js';
import { deploy } from '../../support/deployment/deploy.js';
import { download, httpClient } from '../../support/deployment/httpClient.js';
import { freePort } from '../../support/freePort.js';
import { pdfSaying, upload } from '../../support/makeRecords.js';
import { pay } from '../../support/pay.js';

const { admin, run, start, signIn, processor } = await deploy();

const importAll = (...kinds) =>
  Promise.all(
    kinds.map(async kind => {
      const { exitCode, printed } = await admin('import', kind, sheetPath(kind));
      assert.equal(exitCode, 0, printed);
    })
  );

// All three find the database empty.
const [server] = await Promise.all([start(), importAll('cities', 'medicines')]);

test('an operator goes from an empty database to a first paid order, with no dev/ folder', async () => {
  await importAll('partners');
  await importAll('staff', 'stock');

  const patient = await signIn(server, '+919876501234');
  await patient.patch('/me', { cityId: 'blr' });
  const [{ id: memberId }] = (await patient.get('/members')).items;
  const [{ id: medicineId, offers }] = (await patient.get('/medicines?q=telmisartan')).items;
  const bytes = pdfSaying('Telmisartan 40 mg');
  const prescription = await upload(patient, '/records', {
    memberId,
    type: 'prescription',
    date: '2025-01-05',
    bytes,
  });

  const cart = { partnerId: offers[0].partnerId, items: [{ medicineId, qty: 2, monthly: true }] };
  const order = await patient.post('/orders', {
    ...cart,
    memberId,
    address: '14, 9th Cross, Jayanagar',
    prescriptionRecordId: prescription.id,
    totalPaise: 9000,
  });
  await pay({ processor, anyone: httpClient(server.origin) }, order.payUrl);

  const pharmacist = await signIn(server, '+919000020001');
  const [incoming] = (await pharmacist.get('/orders')).items;
  assert.deepEqual([incoming.id, incoming.status], [order.id, 'placed']);
  assert.deepEqual(await download(pharmacist, prescription.id), bytes);
});

test('an operator’s mistake is explained in one sentence, with exit code 1', async () => {
  const DATABASE_URL = `postgres://127.0.0.1:${await freePort()}/kushal`;
  const mistakes = [
    [admin('import', 'stock', 'no-such-file.csv'), /^no-such-file\.csv cannot be read: .*\n$/],
    [run({ DATABASE_URL }).ended, /^Kushal cannot use DATABASE_URL: .*ECONNREFUSED.*\n$/],
    [run({ FILES_DIR: 'package.json' }).ended, /^Kushal cannot use FILES_DIR: .*\n$/],
    [run({ PORT: server.port }).ended, /^Kushal cannot use HOST and PORT: .*in use.*\n$/],
  ];
  for (const [ended, sentence] of mistakes) {
    const { exitCode, printed } = await ended;
    assert.match(printed, sentence);
    assert.equal(exitCode, 1);
  }
});
