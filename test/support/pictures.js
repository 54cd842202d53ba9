import { readFileSync } from 'node:fs';

import sharp from 'sharp';

const patch = (width, background) => ({ create: { width, height: 48, channels: 3, background } });

/** 64 by 48, red on the left and blue on the right. */
export const redAndBlue = () =>
  sharp(patch(64, 'red')).composite([{ input: patch(32, 'blue'), gravity: 'east' }]);

/** `redAndBlue`, encoded once by libheif, since sharp cannot write HEIC. */
export const HEIC = readFileSync(new URL('redAndBlue.heic', import.meta.url));

/** As a phone held upright saves it. Shown rightly, it is 48 by 64 with the red on top. */
export const sidewaysJpeg = () => redAndBlue().withMetadata({ orientation: 6 }).jpeg().toBuffer();

/** A picture's stored size, and the colours of its top right and bottom left corners. */
export const lookOf = async picture => {
  const { data, info } = await sharp(picture).raw().toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const colourAt = (x, y) => (data[(y * width + x) * channels] > 128 ? 'red' : 'blue');
  return { width, height, topRight: colourAt(width - 1, 0), bottomLeft: colourAt(0, height - 1) };
};
