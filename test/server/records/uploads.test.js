import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { test } from 'node:test';

import { MAX_FILE_BYTES } from '../../../rules/records.js';
import { HOUR } from '../../../rules/time.js';
import { sql } from '../../../server/database/sql.js';
import { eventually } from '../../support/eventually.js';
import { testFileStore } from '../../support/fileStoreTests.js';
import { makeDoctor, makePatient } from '../../support/make.js';
import {
  download,
  makeManyRecords,
  makeRecord,
  makeShare,
  pdfSaying,
  storedFiles,
  upload,
  uploadForm,
  withStoreDown,
} from '../../support/makeRecords.js';
import { HEIC, lookOf, redAndBlue, sidewaysJpeg } from '../../support/pictures.js';
import { worldForFile } from '../../support/worldForFile.js';

const world = await worldForFile();
const address = await world.server.listen({ host: '127.0.0.1', port: 0 });

const send = (patient, fields, headers) =>
  upload(patient, '/records', { memberId: patient.memberId, ...fields }, headers);

/** A test for a new patient, who must end with `count` records and as many new files. */
const testLeaving = (count, name, work) =>
  test(name, async () => {
    const before = (await storedFiles(world)).length;
    const patient = await makePatient(world);
    await work(patient);
    await world.runJobs();
    assert.equal((await patient.get('/records')).items.length, count);
    assert.equal((await storedFiles(world)).length, before + count);
  });

testFileStore(world);

test('the first bytes decide a file’s type, whatever its name and label', async () => {
  const patient = await makePatient(world);
  const files = {
    'image/jpeg': await sidewaysJpeg(),
    'image/png': await redAndBlue().png().toBuffer(),
    'image/heic': HEIC,
    'application/pdf': pdfSaying('Report'),
  };
  for (const [mime, bytes] of Object.entries(files)) {
    const record = await send(patient, { bytes, name: 'notes.txt', label: 'text/plain' });
    assert.equal(record.mime, mime);
    assert.deepEqual(await download(world, patient, record), bytes);
  }
});

testLeaving(0, 'a large, empty or foreign file is refused, with the cause', async patient => {
  const tooLarge = { status: 413, message: 'File over 20 MB' };
  const wrongType = { status: 415, message: /not a JPEG, PNG, HEIC or PDF/ };
  const refusals = [
    [Buffer.concat([pdfSaying('Long')], MAX_FILE_BYTES + 1), tooLarge],
    [Buffer.concat([pdfSaying('Long')], 25 * 1024 * 1024), tooLarge],
    ['', { status: 400, message: /empty/ }],
    ['<html>Not a PDF</html>', wrongType],
    [await redAndBlue().avif().toBuffer(), wrongType],
  ];
  for (const [bytes, problem] of refusals) await assert.rejects(send(patient, { bytes }), problem);
});

testLeaving(0, 'a wrong field is named, and another’s member is not found', async patient => {
  const wrong = { title: '  ', type: 'selfie', date: '2027-02-30', memberId: 'me' };
  for (const [name, value] of Object.entries(wrong)) {
    await assert.rejects(send(patient, { [name]: value }), {
      status: 400,
      message: new RegExp(name),
    });
  }
  const { memberId } = await makePatient(world);
  await assert.rejects(send(patient, { memberId }), { status: 404 });
  await assert.rejects(patient.post('/records', { memberId }), { status: 415 });
});

testLeaving(1, 'a form’s parts come in any order, and a second file is refused', async patient => {
  const { memberId, token } = patient;
  const bytes = Buffer.concat([pdfSaying('Long')], 500_000);
  const file = ['file', new File([bytes], 'खून की जाँच.pdf')];
  const fields = Object.entries({ date: '2027-01-05', type: 'report', title: 'जाँच', memberId });
  const post = async parts => {
    const body = new FormData();
    parts.forEach(part => body.append(...part));
    const headers = { authorization: `Bearer ${token}` };
    return (await fetch(`${address}/records`, { method: 'POST', headers, body })).json();
  };

  const record = await post([file, ...fields]);
  assert.equal(record.title, 'जाँच');
  assert.deepEqual(await download(world, patient, record), bytes);
  assert.match((await post([...fields, file, file])).message, /more than one file/);
  assert.match((await post(fields)).message, /no file/);
});

testLeaving(0, 'an upload that is cut short leaves neither a row nor a file', async patient => {
  const bytes = Buffer.concat([pdfSaying('Long')], 500_000);
  const { body, headers } = await uploadForm({ memberId: patient.memberId, bytes });
  const half = body.subarray(0, 250_000);
  for (const part of [half, body.subarray(0, 900), body.subarray(0, 110)]) {
    await assert.rejects(patient.post('/records', part, headers), { code: 'upload_broken' });
  }

  const arrival = once(world.server.server, 'request');
  const phone = request(`${address}/records`, {
    method: 'POST',
    headers: { ...headers, authorization: `Bearer ${patient.token}` },
  });
  phone.on('error', () => {}).write(half);
  const [{ socket }, reply] = await arrival;
  await eventually(() => socket.bytesRead > half.length);
  phone.destroy();
  await eventually(() => reply.statusCode === 400);
});

testLeaving(1, 'an upload that is repeated with its key makes one record', async patient => {
  const attempt = fields => send(patient, fields, { 'idempotency-key': 'one-file' });
  const [first, second] = await Promise.all([attempt(), attempt()]);
  assert.equal(first.id, second.id);
  await assert.rejects(attempt({ title: 'Another' }), { code: 'key_reused' });
});

testLeaving(2, 'a store that is down gives 503, and works again by itself', async patient => {
  const record = await send(patient);
  await withStoreDown(world, async () => {
    await assert.rejects(send(patient), { status: 503 });
    await assert.rejects(download(world, patient, record), { status: 503 });
  });
  await send(patient);
});

testLeaving(0, 'a file goes later if the database was lost before its commit', async patient => {
  const database = { ...world.database };
  database.transaction = () => {
    database.run = database.transaction;
    return Promise.reject(new Error('Lost'));
  };
  const before = await storedFiles(world);
  await assert.rejects(makeRecord({ ...world, database }, patient), /Lost/);
  assert.equal((await storedFiles(world)).length, before.length + 1);
  world.clock.advance(HOUR);
});

test('an account holds 2 GB', async () => {
  const patient = await makePatient(world);
  await makeManyRecords(world, patient, 128);
  await world.database.run(
    sql`update records set size_bytes = 16 * 1024 * 1024 where owner_id = ${patient.id}`
  );
  await assert.rejects(send(patient), { code: 'records_full' });

  await patient.delete(`/records/${(await patient.get('/records')).items[0].id}`);
  assert.equal((await send(patient)).title, 'Lipid profile');
});

test('a HEIC is viewed as a JPEG of the same picture', async () => {
  const patient = await makePatient(world);
  const record = await send(patient, { bytes: HEIC });
  assert.equal((await patient.get(`/records/${record.id}/link?copy=view`)).mime, 'image/jpeg');
  assert.deepEqual(await lookOf(await download(world, patient, record, 'view')), {
    width: 64,
    height: 48,
    topRight: 'blue',
    bottomLeft: 'red',
  });
});

test('a photo saved sideways has an upright thumbnail for the doctor', async () => {
  const [patient, doctor] = [await makePatient(world), await makeDoctor(world)];
  const record = await send(patient, { bytes: await sidewaysJpeg() });
  await makeShare(patient, record, doctor);
  assert.deepEqual(await lookOf(await download(world, doctor.user, record, 'thumbnail')), {
    width: 48,
    height: 64,
    topRight: 'red',
    bottomLeft: 'blue',
  });
});

test('a picture that cannot be decoded is kept, with no thumbnail', async () => {
  const patient = await makePatient(world);
  for (const picture of [await sidewaysJpeg(), HEIC]) {
    const bytes = picture.subarray(0, 60);
    const record = await send(patient, { bytes });
    assert.equal(record.hasPreview, false);
    assert.deepEqual(await download(world, patient, record, 'view'), bytes);
    await assert.rejects(download(world, patient, record, 'thumbnail'), { status: 404 });
  }
});
