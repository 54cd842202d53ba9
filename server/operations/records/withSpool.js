import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Problem } from '../../../rules/Problem.js';

const READ_BYTES = 64 * 1024;

const refuse = cause => {
  throw cause instanceof Problem ? cause : new Problem('files_unavailable', undefined, { cause });
};

async function* contentOf(spool) {
  for (let position = 0; ;) {
    const buffer = Buffer.allocUnsafe(READ_BYTES);
    const { bytesRead } = await spool.read({ buffer, position });
    if (bytesRead === 0) return;
    position += bytesRead;
    yield buffer.subarray(0, bytesRead);
  }
}

/**
 * Holds content on disk while `work(read)` runs, which can read it any number of times. The file
 * has no name, so it goes even if the process is killed.
 */
export const withSpool = async (content, work) => {
  const path = join(tmpdir(), `kushal-upload-${randomUUID()}`);
  const spool = await open(path, 'wx+', 0o600).catch(refuse);
  try {
    await unlink(path);
    await spool.writeFile(content).catch(refuse);
    return await work(() => contentOf(spool));
  } finally {
    await spool.close();
  }
};
