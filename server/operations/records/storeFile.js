import { randomBytes, randomUUID } from 'node:crypto';

import { Problem } from '../../../rules/Problem.js';
import { examineFile, START_BYTES } from '../../../rules/recordFiles.js';
import { MAX_FILE_BYTES } from '../../../rules/records.js';
import { after, MINUTE } from '../../../rules/time.js';
import { cancelRemoval, hastenRemoval, planRemoval } from '../../queries/fileRemovals.js';
import { makePreviews } from './makePreviews.js';
import { keyOfCopy, seal, sealedLength, storedName, unseal } from './sealing.js';
import { withSpool } from './withSpool.js';

const TIME_TO_COMMIT = 10 * MINUTE;

/** Passes content on, noting its size and its type in `file`, and refuses what may not be kept. */
async function* examined(content, file) {
  let start = Buffer.alloc(0);
  for await (const chunk of content) {
    if (start.length < START_BYTES) start = Buffer.concat([start, chunk]).subarray(0, START_BYTES);
    file.sizeBytes += chunk.length;
    if (file.sizeBytes > MAX_FILE_BYTES) break;
    yield chunk;
  }
  const { mime, code } = examineFile({ start, sizeBytes: file.sizeBytes });
  if (code) throw new Problem(code);
  file.mime = mime;
}

/** A picture that cannot be decoded is still its owner's paper, so it is kept with no previews. */
const previewsIfAny = async ({ log }, content, mime) => {
  try {
    return mime.startsWith('image/') ? await makePreviews(content, mime) : {};
  } catch (error) {
    log.warn({ err: error }, 'No preview');
    return {};
  }
};

/**
 * Seals content into the file store, then gives what `save(tx, file)` gives. The files' removal is
 * planned before they are written and called off only with the row that names them, so no fault
 * leaves one astray.
 */
export const storeFile = (context, content, save) => {
  const { database, clock, files, settings } = context;
  const file = { fileKey: randomUUID(), fileSecret: randomBytes(32).toString('hex'), sizeBytes: 0 };
  const key = keyOfCopy(settings, file, 'original');
  const put = (copy, sealed, length) =>
    files.put(storedName(file.fileKey, copy), { content: sealed, length: sealedLength(length) });

  return withSpool(seal(key, examined(content, file)), async read => {
    const previews = await previewsIfAny(context, unseal(key, read()), file.mime);
    const removal = { fileKey: file.fileKey, dueAt: after(clock.now(), TIME_TO_COMMIT) };
    await planRemoval(database, removal);
    try {
      await put('original', read(), file.sizeBytes);
      for (const [copy, jpeg] of Object.entries(previews)) {
        await put(copy, seal(keyOfCopy(settings, file, copy), [jpeg]), jpeg.length);
      }
      return await database.transaction(async tx => {
        const record = await save(tx, { ...file, hasPreview: 'thumbnail' in previews });
        const isNew = record.fileKey === file.fileKey;
        if (isNew && !(await cancelRemoval(tx, removal))) throw new Problem('files_unavailable');
        return record;
      });
    } finally {
      // If this fails too, the removal still falls due by itself.
      await hastenRemoval(database, removal).catch(() => {});
    }
  });
};
