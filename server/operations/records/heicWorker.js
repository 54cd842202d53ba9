/** A worker thread that turns one HEIC into a JPEG. Decoding would block the server for a second. */
import { parentPort, workerData } from 'node:worker_threads';

import decode from 'heic-decode';
import sharp from 'sharp';

const MOST_PIXELS = 52_000_000;
const LONGEST_SIDE = 4096;

const [image] = await decode.all({ buffer: workerData });
if (image.width * image.height > MOST_PIXELS) throw new RangeError('Too many pixels.');

const { data, width, height } = await image.decode();
parentPort.postMessage(
  await sharp(data, { raw: { width, height, channels: 4 } })
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 85, optimiseCoding: false })
    .toBuffer()
);
