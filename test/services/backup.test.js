import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { deploy } from '../support/deployment/deploy.js';
import { download } from '../support/deployment/httpClient.js';
import { pdfSaying, upload } from '../support/makeRecords.js';
import { scratchFolder } from './support/startProgram.js';

const PHONE = '+919876501234';
const manual = readFileSync(new URL('../../docs/operations.md', import.meta.url), 'utf8');
const cwd = scratchFolder();

/** Runs the manual's own block of commands that starts with `program`. */
const follow = (program, { env }) => {
  const [, commands] = manual.match(new RegExp(`\`\`\`sh\n(${program} [^\`]+)`));
  execFileSync('sh', ['-ec', commands], { cwd, env: { ...process.env, ...env } });
};

const original = await deploy();
const restored = await deploy({ SECRET_KEY: original.env.SECRET_KEY });

test('a backup made and restored as the manual says opens every record', async () => {
  const owner = await original.signIn(await original.start(), PHONE);
  const [{ id: memberId }] = (await owner.get('/members')).items;
  const kept = new Map();
  for (const size of [0, 1000, 3_000_000]) {
    const bytes = Buffer.concat([pdfSaying('Made up'), randomBytes(size)]);
    kept.set((await upload(owner, '/records', { memberId, date: '2025-01-05', bytes })).id, bytes);
  }

  follow('pg_dump', original);
  follow('pg_restore', restored);

  const again = await restored.signIn(await restored.start(), PHONE);
  const { items } = await again.get('/records');
  assert.equal(items.length, kept.size);
  for (const { id } of items) assert.ok((await download(again, id)).equals(kept.get(id)));
});
