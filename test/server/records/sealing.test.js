import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';

import fc from 'fast-check';

import { seal, sealedLength, unseal } from '../../../server/operations/records/sealing.js';

const BLOCK = 65_536;
const key = randomBytes(32);

const inChunks = (bytes, size) =>
  Array.from({ length: Math.ceil(bytes.length / size) }, (_, i) =>
    bytes.subarray(i * size, (i + 1) * size)
  );

test('a file of any length, arriving in chunks of any size, is unsealed as it was', () => {
  const lengths = fc.oneof(
    fc.constantFrom(1, BLOCK - 1, BLOCK, BLOCK + 1, 2 * BLOCK),
    fc.nat(4 * BLOCK)
  );
  const roundTrip = async (length, chunk) => {
    const plain = randomBytes(length);
    const sealed = await buffer(seal(key, inChunks(plain, chunk)));
    assert.equal(sealed.length, sealedLength(length));
    assert.ok(plain.equals(await buffer(unseal(key, inChunks(sealed, chunk)))));
  };
  return fc.assert(fc.asyncProperty(lengths, fc.integer({ min: 500, max: 3 * BLOCK }), roundTrip), {
    seed: 5,
    numRuns: 60,
  });
});

test('a sealed file that was altered, reordered or cut, or has another key, is refused', async () => {
  const sealed = await buffer(seal(key, [randomBytes(2 * BLOCK + 10)]));
  const [first, second, last] = inChunks(sealed, BLOCK + 16);
  const altered = Buffer.from(sealed);
  altered[70_000] ^= 1;

  for (const chunks of [
    [altered],
    [second, first, last],
    [first, second],
    [first, last],
    [sealed.subarray(0, -1)],
    [],
  ]) {
    await assert.rejects(buffer(unseal(key, chunks)));
  }
  await assert.rejects(buffer(unseal(randomBytes(32), [sealed])));
});
