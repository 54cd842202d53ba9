/**
 * A program that reads a HEIC and writes a JPEG. Decoding blocks for a second and takes hundreds
 * of megabytes, which only a process of its own gives back.
 */
import { buffer } from 'node:stream/consumers';

import decode from 'heic-decode';
import sharp from 'sharp';

const MOST_PIXELS = 52_000_000;
const LONGEST_SIDE = 4096;

const [image] = await decode.all({ buffer: await buffer(process.stdin) });
if (image.width * image.height > MOST_PIXELS) throw new RangeError('Too many pixels.');

const { data, width, height } = await image.decode();
sharp(data, { raw: { width, height, channels: 4 } })
  .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
  .jpeg({ quality: 85, optimiseCoding: false })
  .pipe(process.stdout);
