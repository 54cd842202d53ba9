import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sheetPath } from '../../support/admin.js';
import { deploy } from '../../support/deployment/deploy.js';
import { download, httpClient } from '../../support/deployment/httpClient.js';
import { pdfSaying, upload } from '../../support/makeRecords.js';
import { pay } from '../../support/pay.js';

const { admin, start, signIn, processor } = await deploy();

test('an operator goes from an empty database to a first paid order, with no dev/ folder', async () => {
  for (const kind of ['cities', 'partners', 'staff', 'medicines', 'stock']) {
    const { exitCode, printed } = await admin('import', kind, sheetPath(kind));
    assert.equal(exitCode, 0, printed);
  }
  const server = await start();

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

test('the operator’s tool explains a mistake in a sentence, and exits 1', async () => {
  const { exitCode, printed } = await admin('import', 'stock', 'no-such-file.csv');
  assert.equal(exitCode, 1);
  assert.match(printed, /^no-such-file\.csv cannot be read: .*\n$/);
});
