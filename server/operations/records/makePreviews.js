import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import sharp from 'sharp';

import { MAX_FILE_BYTES } from '../../../rules/records.js';

const THUMBNAIL_SIDE = 240;
// A progressive picture is decoded whole, where any other is decoded a few lines at a time.
const MOST_PROGRESSIVE_PIXELS = 13_000_000;

sharp.cache(false);

const jpegOfHeic = async heic => {
  const worker = new Worker(new URL('heicWorker.js', import.meta.url), { workerData: heic });
  const [jpeg] = await once(worker, 'message').finally(() => worker.terminate());
  return jpeg;
};

const thumbnailOf = async picture => {
  const image = sharp(picture, { autoOrient: true, failOn: 'error' });
  const { width, height, isProgressive } = await image.metadata();
  if (isProgressive && width * height > MOST_PROGRESSIVE_PIXELS) {
    throw new RangeError('Too many pixels.');
  }
  return image
    .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
};

let workspace;
let lastTurn = Promise.resolve();

const previewsOf = async (content, mime) => {
  workspace ??= Buffer.from(new SharedArrayBuffer(MAX_FILE_BYTES));
  let length = 0;
  for await (const chunk of content) length += chunk.copy(workspace, length);

  const picture = workspace.subarray(0, length);
  if (mime !== 'image/heic') return { thumbnail: await thumbnailOf(picture) };

  const view = await jpegOfHeic(picture);
  return { view, thumbnail: await thumbnailOf(view) };
};

/**
 * A picture's upright JPEG copies, by name. Pictures take turns in one buffer, so that memory does
 * not grow with the number of uploads.
 */
export const makePreviews = (content, mime) => {
  const turn = lastTurn.then(() => previewsOf(content, mime));
  lastTurn = turn.catch(() => {});
  return turn;
};
