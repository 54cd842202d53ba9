import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';

import { createFileStore } from '../../server/services/createFileStore.js';
import { eventually } from '../support/eventually.js';
import { testFileStore } from '../support/fileStoreTests.js';
import { freePort } from '../support/freePort.js';
import { makePatient } from '../support/make.js';
import { download, makeRecord, upload } from '../support/makeRecords.js';
import { worldForFile } from '../support/worldForFile.js';
import { scratchFolder, startProgram } from './support/startProgram.js';

const KEYS = { accessKey: 'made-up-access-key', secretKey: 'made-up-secret-key' };
const UNAVAILABLE = { code: 'files_unavailable', status: 503 };

const cwd = scratchFolder();
const identity = { name: 'kushal', credentials: [KEYS], actions: ['Admin', 'Read', 'Write'] };
await writeFile(join(cwd, 's3.json'), JSON.stringify({ identities: [identity] }));

const ports = {};
for (const part of ['master', 'volume', 'filer', 's3']) {
  for (const port of ['port', 'port.grpc']) ports[`${part}.${port}`] = await freePort();
}

const weed = await startProgram(
  'weed',
  [
    ...['server', `-dir=${cwd}`, '-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-disableHttp'],
    ...[
      '-master.telemetry=false',
      '-master.peers=none',
      '-master.volumeSizeLimitMB=64',
      '-volume.max=32',
    ],
    ...['-filer', '-s3', '-s3.config=s3.json', '-s3.port.iceberg=0'],
    ...Object.entries(ports).map(([name, port]) => `-${name}=${port}`),
  ],
  { cwd }
);

const world = await worldForFile({
  env: {
    S3_URL: `http://127.0.0.1:${ports['s3.port']}`,
    S3_BUCKET: 'records',
    S3_ACCESS_KEY_ID: KEYS.accessKey,
    S3_SECRET_ACCESS_KEY: KEYS.secretKey,
  },
});
const putOneByte = files => files.put('ready', { content: [Buffer.of(1)], length: 1 });
await eventually(() => putOneByte(world.files).then(() => true));

testFileStore(world);

test('a wrong secret key is refused', async () => {
  const files = createFileStore({ ...world.settings, s3SecretAccessKey: 'wrong' });
  await assert.rejects(putOneByte(files), ({ cause }) => cause.code === 's3_403');
});

test('once SeaweedFS stops, uploads and downloads answer 503', async () => {
  const patient = await makePatient(world);
  const record = await makeRecord(world, patient);
  weed.stop();

  await assert.rejects(upload(patient, '/records', { memberId: patient.memberId }), UNAVAILABLE);
  await assert.rejects(download(world, patient, record), UNAVAILABLE);
});
