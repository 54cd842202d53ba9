/** The stored file format, which docs/security.md describes. */
import { createCipheriv, createDecipheriv } from 'node:crypto';

import { keyFor } from '../../secrets.js';

const CIPHER = 'aes-256-gcm';
const BLOCK_BYTES = 64 * 1024;
const TAG_BYTES = 16;

export const storedName = (fileKey, copy) => `${fileKey}.${copy}`;

export const keyOfCopy = (settings, { fileSecret }, copy) =>
  keyFor(settings, `record file 1 ${fileSecret} ${copy}`);

export const sealedLength = length => length + TAG_BYTES * (Math.floor(length / BLOCK_BYTES) + 1);

/** Full blocks, then always a short one, which marks the end. All are views of one buffer. */
async function* blocksOf(content, size) {
  const block = Buffer.allocUnsafe(size);
  const nonce = Buffer.alloc(12);
  let filled = 0;

  for await (let chunk of content) {
    while (filled + chunk.length >= size) {
      block.set(chunk.subarray(0, size - filled), filled);
      chunk = chunk.subarray(size - filled);
      filled = 0;
      yield { block, nonce };
      nonce.writeUInt32BE(nonce.readUInt32BE(8) + 1, 8);
    }
    block.set(chunk, filled);
    filled += chunk.length;
  }
  yield { block: block.subarray(0, filled), nonce };
}

export async function* seal(key, content) {
  for await (const { block, nonce } of blocksOf(content, BLOCK_BYTES)) {
    const cipher = createCipheriv(CIPHER, key, nonce);
    yield Buffer.concat([cipher.update(block), cipher.final(), cipher.getAuthTag()]);
  }
}

/** Gives a block only once it is known to be unaltered. */
export async function* unseal(key, content) {
  for await (const { block, nonce } of blocksOf(content, BLOCK_BYTES + TAG_BYTES)) {
    const cipher = createDecipheriv(CIPHER, key, nonce, { authTagLength: TAG_BYTES });
    const plain = cipher.update(block.subarray(0, -TAG_BYTES));
    cipher.setAuthTag(block.subarray(-TAG_BYTES)).final();
    yield plain;
  }
}
