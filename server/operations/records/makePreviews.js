import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import sharp from 'sharp';

import { MAX_FILE_BYTES } from '../../../rules/records.js';

const HEIC_TO_JPEG = fileURLToPath(new URL('heicToJpeg.js', import.meta.url));
const HEIC_TIMEOUT_MS = 45_000;
const THUMBNAIL_SIDE = 240;
// A progressive picture is decoded whole, where any other is decoded a few lines at a time.
const MOST_PROGRESSIVE_PIXELS = 13_000_000;

sharp.cache(false);

const jpegOfHeic = async heic => {
  const limits = { encoding: 'buffer', maxBuffer: MAX_FILE_BYTES, timeout: HEIC_TIMEOUT_MS };
  const running = promisify(execFile)(process.execPath, [HEIC_TO_JPEG], limits);
  // If the program ends before it has read everything, its exit says why.
  running.child.stdin.on('error', () => {}).end(heic);
  return (await running).stdout;
};

const within = side => ({ width: side, height: side, fit: 'inside', withoutEnlargement: true });

/** A JPEG shrinks as it is decoded. A PNG cannot, and smoothing it whole would hold many of its lines. */
const sampled = async png => {
  const { data, info } = await png
    .resize({ ...within(2 * THUMBNAIL_SIDE), kernel: 'nearest' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return sharp(data, { raw: info });
};

const thumbnailOf = async picture => {
  const image = sharp(picture, { autoOrient: true, failOn: 'error' }).flatten({
    background: 'white',
  });
  const { format, width, height, isProgressive } = await image.metadata();
  if (isProgressive && width * height > MOST_PROGRESSIVE_PIXELS) {
    throw new RangeError('Too many pixels.');
  }
  const source = format === 'png' ? await sampled(image) : image;
  return source.resize(within(THUMBNAIL_SIDE)).jpeg().toBuffer();
};

let workspace;
let lastTurn = Promise.resolve();

const previewsOf = async (content, mime) => {
  workspace ??= Buffer.alloc(MAX_FILE_BYTES);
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
