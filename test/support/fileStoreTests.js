import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';

import { COPIES, MAX_FILE_BYTES } from '../../rules/records.js';
import { storedName } from '../../server/operations/records/sealing.js';
import { makePatient } from './make.js';
import { download, makeRecord, pdfSaying, upload } from './makeRecords.js';
import { HEIC } from './pictures.js';

const UNAVAILABLE = { code: 'files_unavailable', status: 503 };

/** What every file store must do, tried on a world's own. */
export const testFileStore = world => {
  const stored = async name => buffer(await world.files.get(name));

  test('the store gives back what was put, until it is removed, which is safe to repeat', async () => {
    const [name, bytes] = [randomUUID(), randomBytes(200_000)];
    await world.files.put(name, {
      content: [bytes.subarray(0, 9), bytes.subarray(9)],
      length: bytes.length,
    });
    assert.ok(bytes.equals(await stored(name)));

    await world.files.remove(name);
    await world.files.remove(name);
    await assert.rejects(stored(name), UNAVAILABLE);
  });

  test('a record of exactly 20 MB comes back unchanged', async () => {
    const patient = await makePatient(world);
    const bytes = Buffer.concat([pdfSaying('Long'), randomBytes(MAX_FILE_BYTES)], MAX_FILE_BYTES);
    const record = await upload(patient, '/records', { memberId: patient.memberId, bytes });

    assert.equal(record.sizeBytes, 20 * 1024 * 1024);
    assert.ok(bytes.equals(await download(world, patient, record)));
  });

  test('the store holds no plain content, and two equal files look unrelated', async () => {
    const patient = await makePatient(world);
    const bytes = pdfSaying('Haemoglobin 9.1');
    const seal = async () =>
      stored(storedName((await makeRecord(world, patient, { bytes })).fileKey, 'original'));
    const [first, second] = [await seal(), await seal()];

    assert.doesNotMatch(first.toString('latin1'), /%PDF|Haemoglobin/);
    assert.ok(!second.includes(first.subarray(0, 8)));
  });

  test('deleting a record removes each of its copies', async () => {
    const patient = await makePatient(world);
    const { id, fileKey } = await makeRecord(world, patient, { bytes: HEIC });
    const names = COPIES.map(copy => storedName(fileKey, copy));
    await Promise.all(names.map(stored));

    await patient.delete(`/records/${id}`);
    await world.runJobs();
    for (const name of names) await assert.rejects(stored(name), UNAVAILABLE);
  });
};
